import type {Request} from '@playwright/test';

import type {AppDriver} from './support/AppDriver';
import {DEULKKOT, HANEUL, SAESSAK} from './support/catalogue';
import {expect, test} from './support/fixtures';

const GPS_FIX = {lat: 37.566731, lng: 126.978419};
/** A latitude or longitude near GPS_FIX, but not the seconds of a timestamp. */
const COORDINATE_PATTERN = /(?<![\d:])(37\.[56]|126\.9)/;

async function searchSaveAndCompare(app: AppDriver): Promise<void> {
  await app.launchAndSearch({position: GPS_FIX});
  await app.openDetail(HANEUL.name);
  await app.getButton('Save').click();
  await app.goBack();
  await app.compareResults(HANEUL.name, SAESSAK.name, DEULKKOT.name);
}

test.describe('after a search by GPS', () => {
  test('device storage holds no coordinate', async ({app}) => {
    await searchSaveAndCompare(app);

    const storage = await app.readStorage();
    expect(storage.savedKindergartens).toContain(HANEUL.name);
    expect(storage.recentAddresses).toBeUndefined();
    expect(JSON.stringify(storage)).not.toMatch(COORDINATE_PATTERN);
  });

  test('the stored distances are rounded up to 500 m', async ({app}) => {
    await searchSaveAndCompare(app);

    const {compareTray} = await app.readStorage();
    expect(JSON.parse(compareTray!).value).toMatchObject([
      {distanceM: 500},
      {distanceM: 500},
      {distanceM: 1000},
    ]);
  });

  test('only the search request has carried the coordinates', async ({app, page}) => {
    const requests: Request[] = [];
    page.on('request', request => requests.push(request));

    await searchSaveAndCompare(app);

    const pathsWithCoordinates = requests
      .filter(request => COORDINATE_PATTERN.test(`${request.url()} ${request.postData()}`))
      .map(request => new URL(request.url()).pathname);
    expect(new Set(pathsWithCoordinates)).toEqual(new Set(['/api/kindergartens']));
  });
});

// The `app` fixture makes the same check after every other test.
test('the app calls no host but its API', async ({app, context, page, server}) => {
  const hosts = new Set<string>();
  context.on('request', request => hosts.add(new URL(request.url()).host));

  await searchSaveAndCompare(app);
  await app.openTab('Search');
  await app.getButton('Map').click();
  await app.getButton(/^Address/).click();
  await app.pickAddress('새문안로');
  await app.openTab('Settings');
  await app.getButton('Send feedback').click();
  await page.getByRole('textbox').fill('Thank you');
  await app.getButton('Send').click();
  await expect(app.getText('Your feedback was sent')).toBeVisible();

  expect([...hosts]).toEqual([new URL(server.url).host]);
});
