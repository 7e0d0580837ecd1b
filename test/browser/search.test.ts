import {buildEnrolment, buildKindergarten} from '../support/kindergartens';
import {
  CHUNCHEON,
  DEULKKOT,
  HANEUL,
  MUJIGAE,
  offsetNorth,
  SAESSAK,
  SOYANG,
} from './support/catalogue';
import {expect, test} from './support/fixtures';
import {holdRequests} from './support/holdRequests';

const LOAD_ERROR = "Couldn't load kindergartens. Retry.";

test('one tap on "+ compare" does not open Detail too', async ({app}) => {
  await app.launchAndSearch();

  await app.addToCompare(HANEUL.name);

  await expect(app.getButton(`Added: ${HANEUL.name}`)).toBeVisible();
  await expect(app.getButton('Back')).toBeHidden();
});

test('a row shows dashes, not "full" or 0, for undisclosed figures', async ({app, server}) => {
  await server.publishCatalogue([
    {...HANEUL, enrolment: [], hasBus: null, busCount: null, cctvCount: null},
  ]);

  await app.launchAndSearch();

  await expect(
    app.getButton(`${HANEUL.name}, Private, 200 m, open places –, Buses –, CCTV –`),
  ).toBeVisible();
});

test('the term label spans the terms of the results', async ({app, server}) => {
  await server.publishCatalogue([HANEUL, {...SAESSAK, dataTerm: '2025-2'}]);

  await app.launchAndSearch();

  await expect(app.getText('Data as of 2025-2 to 2026-1')).toBeVisible();
});

test('a skeleton shows until the first results arrive', async ({app, page}) => {
  const heldRequests = await holdRequests(page, url => url.searchParams.has('radiusKm'));
  await app.launchAndSearch();
  await heldRequests.waitForRequest();
  await expect(page.getByRole('progressbar', {name: 'Searching'})).toBeVisible();

  await heldRequests.release();

  await expect(app.resultRows).toHaveCount(4);
});

test('a late response does not replace a newer one', async ({app, page}) => {
  await app.launchAndSearch();
  const heldRequests = await holdRequests(page, url => url.searchParams.get('radiusKm') === '2');
  await page.getByRole('radio', {name: '2 km'}).click();
  await heldRequests.waitForRequest();
  await page.getByRole('radio', {name: '5 km'}).click();
  await expect(app.getText('4 within 5 km')).toBeVisible();

  await heldRequests.release();

  await expect(app.getText('4 within 5 km')).toBeVisible();
});

test('the search survives a change of tab', async ({app, page}) => {
  await app.launchAndSearch();
  await page.getByRole('radio', {name: '2 km'}).click();

  await app.openTab('Settings');
  await app.openTab('Search');

  await expect(app.getText('4 within 2 km')).toBeVisible();
});

test('the last of 500 results is reached without mounting them all', async ({
  app,
  page,
  server,
}) => {
  await server.publishCatalogue(
    Array.from({length: 500}, (_, index) =>
      buildKindergarten({id: `K${index}`, name: `제${index + 1}유치원`, ...offsetNorth(index)}),
    ),
  );
  await app.launchAndSearch();
  await app.getResultRow('제1유치원').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(app.getResultRow('제500유치원')).toBeInViewport({timeout: 1000});
  }).toPass();

  expect(await app.resultRows.count()).toBeLessThan(50);
});

test.describe('sorting', () => {
  test('orders the rows and shows the figure sorted by, with unknowns last', async ({
    app,
    page,
    server,
  }) => {
    await server.publishCatalogue([{...HANEUL, closeTime: null}, SAESSAK, DEULKKOT, MUJIGAE]);
    await app.launchAndSearch();

    await app.getButton('Sort: Distance').click();
    await page.getByRole('radio', {name: 'Closing time'}).click();

    await expect
      .poll(() => app.getResultTexts())
      .toEqual(
        ['19:30', '19:00', '18:00', '–'].map(time =>
          expect.stringContaining(`Closing time ${time}`),
        ),
      );
  });

  test('says when a figure comes from a handful of children', async ({app, page, server}) => {
    await server.publishCatalogue([{...HANEUL, enrolment: buildEnrolment({mixed: [15, 2]})}]);
    await app.launchAndSearch();

    await app.getButton('Sort: Distance').click();
    await page.getByRole('radio', {name: 'Area per child'}).click();

    await expect(app.resultRows).toContainText('Area per child 60.00 m² (only 2 enrolled)');
  });
});

test('Retry loads results after the first search fails', async ({app}) => {
  await app.launchAndSearch({server: 'failing'});
  await expect(app.getText(LOAD_ERROR)).toBeVisible();
  await app.setDevice({server: 'real'});

  await app.getButton('Retry').click();

  await expect(app.resultRows).toHaveCount(4);
});

test.describe('when a search around a new centre fails', () => {
  test.beforeEach(async ({app}) => {
    await app.launch({position: CHUNCHEON});
    await app.getButton('Enter address').click();
    await app.pickAddress('세종대로');
    await expect(app.getResultRow(HANEUL.name)).toBeVisible();
    await app.setDevice({server: 'failing'});
    await app.getButton('Current location').click();
    await expect(app.getText(LOAD_ERROR)).toBeVisible();
  });

  test('the last results stay, labelled with their own centre and radius', async ({app, page}) => {
    await page.getByRole('radio', {name: '5 km'}).click();

    await expect(app.getText(/^Previous results, near .*세종대로/)).toBeVisible();
    await expect(app.getText(/^\d within 1 km$/)).toBeVisible();
    await expect(app.getResultRow(HANEUL.name)).toBeVisible();
  });

  test('Retry replaces the last results and their label', async ({app}) => {
    await app.setDevice({server: 'real'});

    await app.getButton('Retry').click();

    await expect(app.resultRows).toHaveText([new RegExp(SOYANG.name)]);
    await expect(app.getText(/^Previous results/)).toBeHidden();
  });

  test('reconnecting repeats the search without a tap', async ({app}) => {
    await app.setDevice({connectivity: 'offline', server: 'real'});
    await expect(app.getText(/^You're offline/)).toBeVisible();

    await app.setDevice({connectivity: 'online'});

    await expect(app.getResultRow(SOYANG.name)).toBeVisible();
  });
});

test.describe('below two banners on a small phone with 200% text', () => {
  test.use({viewport: {width: 320, height: 693}});

  test.beforeEach(async ({app}) => {
    await app.launchAndSearch({position: CHUNCHEON, fontScale: 2});
    await expect(app.getText('Nothing within 1 km')).toBeVisible();
    await app.setDevice({connectivity: 'offline'});
  });

  test('the rows can be scrolled into view', async ({app, page}) => {
    await app.getText('Nothing within 1 km').hover();
    await page.mouse.wheel(0, 1000);

    await expect(app.getButton(`+ compare: ${SOYANG.name}`)).toBeInViewport({ratio: 1});
  });

  test('the map has room for its pins', async ({app, page}) => {
    await app.getButton('Map').click();

    await expect(page.getByTestId('map-marker')).toBeInViewport({ratio: 0.5});
  });
});
