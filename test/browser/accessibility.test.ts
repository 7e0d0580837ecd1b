import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {SCREEN_TOURS, TOUR_CATALOGUE} from './support/screenTours';

const SYSTEM_STATUS_BAR_SELECTOR = '.status-bar';

test.beforeEach(({server}) => server.publishCatalogue(TOUR_CATALOGUE));

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds nothing serious or critical in the ${colorScheme} theme`, () => {
    // The height keeps most content on screen, where axe can measure its contrast.
    test.use({colorScheme, viewport: {width: 390, height: 2400}});

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(tourName, async ({app, page}) => {
        await app.launch();
        await runTour(app, async screenName => {
          expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
        });
      });
    }
  });
}

for (const locale of ['ko-KR', 'en-US']) {
  test.describe(`nothing overflows at 320 wide with 200% text in ${locale}`, () => {
    test.use({locale, viewport: {width: 320, height: 693}});

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(tourName, async ({app, page}) => {
        await app.launch({fontScale: 2});
        await runTour(app, async screenName => {
          expect.soft(await listOverflowingElements(page), screenName).toEqual([]);
        });
      });
    }
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode analyses in the page itself, which is faster and is enough without iframes.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .exclude(SYSTEM_STATUS_BAR_SELECTOR)
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Lists the text and controls of the current screen that cross its left or right edge. */
function listOverflowingElements(page: Page): Promise<string[]> {
  return page.locator('#root :is([dir], [role], input, textarea, svg)').evaluateAll(elements =>
    elements
      // The map and Detail's section tabs are meant to scroll sideways.
      .filter(element => !element.closest('[data-testid="map"], div[role="tab"]'))
      .filter(element => {
        const {left, right} = element.getBoundingClientRect();
        return left < -0.5 || right > window.innerWidth + 0.5;
      })
      .map(element => element.ariaLabel || element.textContent || element.outerHTML),
  );
}
