import {expect, type Page, type Route} from '@playwright/test';

/** Long enough for a released response to cross loopback and render, if the app were to use it. */
const RENDER_DELAY_MS = 500;

interface HeldRequests {
  waitForRequest: () => Promise<void>;
  release: () => Promise<void>;
}

/** Delays the requests that `matchesUrl` accepts until `release` is called. */
export async function holdRequests(
  page: Page,
  matchesUrl: (url: URL) => boolean,
): Promise<HeldRequests> {
  const routes: Route[] = [];
  await page.route(matchesUrl, route => routes.push(route));

  return {
    waitForRequest: () => expect.poll(() => routes.length).toBeGreaterThan(0),
    release: async () => {
      await Promise.all(routes.map(route => route.continue()));
      await page.waitForTimeout(RENDER_DELAY_MS);
    },
  };
}
