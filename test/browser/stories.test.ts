import {buildKindergarten} from '../support/kindergartens';
import {
  DEULKKOT,
  HANEUL,
  MUJIGAE,
  offsetNorth,
  REMOTE_POSITION,
  SAESSAK,
} from './support/catalogue';
import {expect, expectResults, test} from './support/fixtures';

// The date is 1 June 2026.

test('a comparison takes three taps from first launch', async ({app}) => {
  await app.launch();

  await app.getButton('Use my location').click();
  await app.getButton(`+ compare: ${HANEUL.name}`).click();
  await app.getButton(`+ compare: ${SAESSAK.name}`).click();

  await expect(app.getComparisonCell(`Distance, ${HANEUL.name}: 200 m, best`)).toBeVisible();
});

test('a first-time parent prepares for next March', async ({app, page}) => {
  await app.launchAndSearch();
  await expect(app.getResultRow(DEULKKOT.name)).toContainText('full');

  await test.step('the birth year replaces "full" with the size of the class', async () => {
    const filters = await app.openFilters();
    await filters.getByRole('radio', {name: '2023'}).click();
    await expect(filters).toContainText('Age 3 class from March 2027');
    await app.applyFilters();
    await expectResults(app, [
      `${HANEUL.name}.*age 3 · 18 places in all`,
      `${DEULKKOT.name}.*age 3 · 16 places in all`,
      `${MUJIGAE.name}.*age 3 · 18 places in all`,
    ]);
  });

  await test.step('Detail explains the terms, and the parent saves the kindergarten', async () => {
    await app.openDetail(DEULKKOT.name);
    await expect(app.getText('단설: a public kindergarten with its own building')).toBeVisible();
    await expect(app.getText('Classes go by birth year')).toBeVisible();
    await app.getButton('Save').click();
  });

  await test.step('after a relaunch, the parent compares it and sends the table', async () => {
    await app.relaunch();
    await app.getButton('Current location').click();
    await app.addToCompare(HANEUL.name);
    await app.openTab('Compare');
    await app.getButton(/^Saved kindergartens/).click();
    await app.getButton(`+ compare: ${DEULKKOT.name}`).click();
    await app.getButton('Share').click();
    await expect(page.getByRole('dialog', {name: 'KakaoTalk'})).toContainText(
      new RegExp(`${HANEUL.name}.*Class size.*: 18.*${DEULKKOT.name}.*Class size.*: 16`, 's'),
    );
  });
});

test('a family moving in mid-year finds a place for a four-year-old until 19:00', async ({app}) => {
  await test.step('they search around the new address', async () => {
    await app.launch({permission: 'blocked'});
    await app.getButton('Enter address').click();
    await app.pickAddress('덕수궁길');
    await expect(app.getResultRow(SAESSAK.name)).toBeVisible();
  });

  await test.step('one kindergarten has both the place and the hours', async () => {
    const filters = await app.openFilters();
    await filters.getByRole('radio', {name: '2021'}).click();
    await filters.getByRole('radio', {name: 'Starting now'}).click();
    await filters.getByText('Open places', {exact: true}).click();
    await filters.getByRole('radio', {name: '19:00'}).click();
    await app.getButton('Apply (1 result)').click();
    await expectResults(app, [`${MUJIGAE.name}.*age 4 · open places 2`]);
  });

  await test.step('Detail confirms the place and offers a call', async () => {
    await app.openDetail(MUJIGAE.name);
    await expect(app.getText(/^My child\s*age 4 · open places 2$/)).toBeVisible();
    await expect(app.getText(/08:00.*19:30/)).toBeVisible();
    await expect(app.getButton(/^Call/)).toBeEnabled();
  });
});

test('a rural family with nothing within 5 km compares the nearest three', async ({
  app,
  server,
}) => {
  await server.publishCatalogue([
    buildKindergarten({id: 'K1', name: '먼산유치원', ...offsetNorth(21_000, REMOTE_POSITION)}),
    buildKindergarten({id: 'K2', name: '솔바람유치원', ...offsetNorth(-9000, REMOTE_POSITION)}),
    buildKindergarten({id: 'K3', name: '냇가유치원', ...offsetNorth(6500, REMOTE_POSITION)}),
    buildKindergarten({id: 'K4', name: '들녘유치원', ...offsetNorth(14_200, REMOTE_POSITION)}),
  ]);

  await app.launchAndSearch({position: REMOTE_POSITION});
  await expect(app.getText('No kindergartens within 5 km.')).toBeVisible();
  await expect(app.getText('Nearest beyond 5 km')).toBeVisible();
  await expectResults(app, ['6.5 km.*냇가유치원', '9.0 km.*솔바람유치원', '14.2 km.*들녘유치원']);

  await app.compareResults('냇가유치원', '솔바람유치원', '들녘유치원');
  await expect(app.getComparisonCell('Distance, 냇가유치원: 6.50 km, best')).toBeVisible();
  await expect(app.getComparisonCell('Distance, 들녘유치원: 14.20 km')).toBeVisible();
});
