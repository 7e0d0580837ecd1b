import type {Locator} from '@playwright/test';

import {DEFAULT_CATALOGUE, HANEUL, offsetNorth} from './support/catalogue';
import {expect, test} from './support/fixtures';

let sheet: Locator;

test.beforeEach(async ({app}) => {
  await app.launchAndSearch();
  await expect(app.resultRows).toHaveCount(4);
  sheet = await app.openFilters();
});

test('the count on Apply equals the rows that then appear', async ({app}) => {
  await sheet.getByRole('switch', {name: 'School bus'}).click();
  await expect(app.getButton('Apply (3 results)')).toBeVisible();
  await expect(app.resultRows).toHaveCount(4);

  await app.applyFilters();

  await expect(app.resultRows).toHaveCount(3);
});

test('the sheet says when its count comes from a wider radius', async ({app, server}) => {
  await server.publishCatalogue([
    ...DEFAULT_CATALOGUE,
    {...HANEUL, id: 'K9', mealType: 'contracted', ...offsetNorth(3000)},
  ]);

  await sheet.getByRole('radio', {name: 'Contracted'}).click();

  await expect(sheet.getByRole('alert')).toHaveText('Nothing within 1 km, showing 5 km');
  await expect(app.getButton('Apply (1 result)')).toBeVisible();
});

test('closing the sheet discards the draft', async ({app}) => {
  await sheet.getByRole('checkbox', {name: 'Public'}).click();

  await app.getButton('Close').click();
  await expect(sheet).toBeHidden();
  await app.openFilters();

  await expect(sheet.getByRole('checkbox', {name: 'Public'})).not.toBeChecked();
});

test('Reset changes nothing until Apply', async ({app}) => {
  await sheet.getByRole('checkbox', {name: 'Public'}).click();
  await app.applyFilters();
  await app.openFilters();

  await app.getButton('Reset').click();
  await expect(app.getButton('Apply (4 results)')).toBeVisible();
  await app.getButton('Close').click();

  await expect(app.resultRows).toHaveCount(2);
});

test("tapping a switch's label toggles it", async () => {
  await sheet.getByText('After-school').click();

  await expect(sheet.getByRole('switch', {name: 'After-school'})).toBeChecked();
});

test('the request has every filter, with the class age in place of the birth year', async ({
  page,
}) => {
  await sheet.getByRole('radio', {name: '2022'}).click();
  await sheet.getByRole('radio', {name: 'Next March'}).click();
  await sheet.getByRole('checkbox', {name: 'Public'}).click();
  await sheet.getByRole('checkbox', {name: 'Private'}).click();
  for (const filterSwitch of await sheet.getByRole('switch').all()) await filterSwitch.click();
  await sheet.getByRole('radio', {name: 'In-house'}).click();

  const requestPromise = page.waitForRequest(/openUntil/);
  await sheet.getByRole('radio', {name: '19:00'}).click();
  const {searchParams} = new URL((await requestPromise).url());

  expect(Object.fromEntries(searchParams)).toEqual({
    lat: '37.5665',
    lng: '126.978',
    radiusKm: '1',
    age: '4',
    types: 'private,public',
    hasVacancy: 'true',
    bus: 'true',
    afterSchool: 'true',
    largePlayground: 'true',
    specialClass: 'true',
    meal: 'in_house',
    openUntil: '19:00',
  });
});

test('the birth year outlasts a relaunch', async ({app}) => {
  await sheet.getByRole('radio', {name: '2021'}).click();
  await app.applyFilters();

  await app.relaunch();
  await app.getButton('Use my location').click();

  await expect(app.getResultRow(HANEUL.name)).toContainText('age 4 · full');
});

test('clearing the birth year removes it from device storage', async ({app}) => {
  await sheet.getByRole('radio', {name: '2021'}).click();
  await app.applyFilters();
  expect((await app.readStorage()).childProfile).toContain('2021');

  await app.openFilters();
  await app.getButton('Clear').click();
  await app.applyFilters();

  expect((await app.readStorage()).childProfile).not.toContain('2021');
});

test('Apply is disabled when the connection drops', async ({app}) => {
  await app.setDevice({connectivity: 'offline'});

  await expect(app.getButton(/^Apply/)).toBeDisabled();
});

test.describe('on a small phone', () => {
  test.use({viewport: {width: 320, height: 568}});

  test('Reset and Apply are in view with 200% text', async ({app}) => {
    await app.setDevice({fontScale: 2});

    await expect(app.getButton('Reset')).toBeInViewport({ratio: 1});
    await expect(app.getButton(/^Apply/)).toBeInViewport({ratio: 1});
  });
});
