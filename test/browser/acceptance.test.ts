import {importPlaces} from '../../server/src/geocoding/places/importPlaces';
import {buildTable} from '../../server/src/tabular/table';
import {
  CHUNCHEON,
  DEULKKOT,
  HANEUL,
  MUJIGAE,
  REMOTE_POSITION,
  SAESSAK,
  SOYANG,
} from './support/catalogue';
import {expect, expectResults, test} from './support/fixtures';

const NAMES_BY_DISTANCE = [HANEUL.name, SAESSAK.name, DEULKKOT.name, MUJIGAE.name];

test('1. a fresh install lists results by distance, with open places', async ({app, page}) => {
  await app.launchAndSearch({permission: 'prompt'});
  await app.getButton('Allow').click();

  await expect(page.getByRole('radio', {name: '1 km'})).toBeChecked();
  await expectResults(app, [
    `200 m.*${HANEUL.name}.*open places 6`,
    `400 m.*${SAESSAK.name}.*open places 9`,
    `600 m.*${DEULKKOT.name}.*full`,
    `800 m.*${MUJIGAE.name}.*open places 2`,
  ]);
});

test('2. nothing within 1 km widens to 2 km, with a banner', async ({app, page}) => {
  await app.launchAndSearch({position: CHUNCHEON});

  await expectResults(app, [`1.5 km.*${SOYANG.name}`]);
  await expect(page.getByRole('alert')).toHaveText('Nothing within 1 km, showing 2 km');
});

test('3. a remote address shows the empty state with a reset button', async ({app, server}) => {
  const places = buildTable('remote places', [
    ['name', 'address', 'lat', 'lng'],
    ['용화산장', '강원 춘천시', REMOTE_POSITION.lat, REMOTE_POSITION.lng],
  ]);
  await importPlaces(server.database, [places]);
  await app.launch();

  await app.getButton('Enter address').click();
  await app.pickAddress('용화산장');

  await expect(app.getText('No kindergartens within 5 km. Try removing filters.')).toBeVisible();
  await expect(app.getButton('Reset filters')).toBeEnabled();
});

test('4. public plus open places filters the list, and the badge reads 2', async ({app}) => {
  await app.launchAndSearch();
  await expectResults(app, NAMES_BY_DISTANCE);

  const filters = await app.openFilters();
  await filters.getByRole('checkbox', {name: 'Public'}).click();
  await filters.getByText('Open places', {exact: true}).click();
  await app.getButton('Apply (1 result)').click();

  await expectResults(app, [`Public.*${SAESSAK.name}.*open places 9`]);
  await expect(app.getButton('Filters, 2 active').getByText('2', {exact: true})).toBeVisible();
});

test('5. the map shows the same results and the radius circle', async ({app, page}) => {
  await app.launchAndSearch();
  await expectResults(app, NAMES_BY_DISTANCE);

  await app.getButton('Map').click();

  await expect(page.getByTestId('map-marker')).toHaveCount(NAMES_BY_DISTANCE.length);
  for (const name of NAMES_BY_DISTANCE) {
    await expect(page.getByTestId('map').getByRole('button', {name})).toBeInViewport();
  }
  await expect(page.getByTestId('map-circle')).toHaveAttribute('data-radius-m', '1000');
  await expect(page.getByTestId('map-circle')).toBeInViewport({ratio: 0.99});
});

test('6. denied location prompts for settings, and an address still works', async ({app, page}) => {
  await app.launchAndSearch();
  await expectResults(app, NAMES_BY_DISTANCE);
  await app.setDevice({permission: 'denied'});
  await app.relaunch();

  await app.getButton('Current location').click();
  const prompt = page.getByRole('dialog');
  await expect(prompt.getByRole('button', {name: 'Open settings'})).toBeInViewport();
  await prompt.getByRole('button', {name: 'Enter address'}).click();
  await app.pickAddress('영서로');

  await expectResults(app, [SOYANG.name]);
  await app.getButton(/^Address/).click();
  await expect(page.getByRole('heading', {name: 'Recent addresses'})).toBeVisible();
  await expect(app.getButton(/^강원 춘천시 영서로/)).toBeVisible();
});

test('7. 120 m² for 60 children is 2.00 m² per child', async ({app}) => {
  await app.launchAndSearch();

  await app.openDetail(HANEUL.name);

  await expect(app.getText(/^Area per child\s*2\.00 m²$/)).toBeVisible();
});

test('8. the second add opens Compare, and a fourth is refused', async ({app, page}) => {
  await app.launchAndSearch();

  await app.addToCompare(HANEUL.name);
  await expect(page.getByRole('tab', {name: 'Search', selected: true})).toBeVisible();
  await app.addToCompare(SAESSAK.name);
  await expect(page.getByRole('tab', {name: 'Compare', selected: true})).toBeVisible();

  await app.openTab('Search');
  await app.addToCompare(DEULKKOT.name);
  await app.addToCompare(MUJIGAE.name);
  await expect(app.getText('You can compare up to 3')).toBeVisible();
  await app.openTab('Compare');
  await expect(app.getButton(/^Remove /)).toHaveCount(3);
  await expect(app.getButton(`Remove ${MUJIGAE.name}`)).toBeHidden();
});

test('9. both cells that tie for the most CCTV cameras are highlighted', async ({app}) => {
  await app.launchAndSearch();

  await app.compareResults(HANEUL.name, SAESSAK.name, DEULKKOT.name);

  const plainCell = app.getComparisonCell(`CCTV, ${HANEUL.name}: 8`);
  const plainColor = await plainCell.evaluate(cell => getComputedStyle(cell).backgroundColor);
  for (const {name} of [SAESSAK, DEULKKOT]) {
    const tiedCell = app.getComparisonCell(new RegExp(`^CCTV, ${name}: 12\\b.*, best$`));
    await expect(tiedCell.locator('svg')).toBeVisible();
    await expect(tiedCell).not.toHaveCSS('background-color', plainColor);
  }
});

test('10. without the messenger, Share opens the system sheet with the summary', async ({
  app,
  page,
}) => {
  await app.launchAndSearch({messenger: 'missing'});
  await app.compareResults(HANEUL.name, SAESSAK.name);

  await app.getButton('Share').click();

  const summary = await page.getByRole('dialog', {name: 'System share sheet'}).innerText();
  const blocks = summary.split('\n\n');
  expect(blocks.find(block => block.includes(HANEUL.name))).toMatch(/^CCTV: 8$/m);
  expect(blocks.find(block => block.includes(SAESSAK.name))).toMatch(/^CCTV: 12 ★/m);
});

test('11. Detail in an unsupported region says that reviews are not available', async ({app}) => {
  await app.launchAndSearch({position: CHUNCHEON});

  await app.openDetail(SOYANG.name);

  await expect(app.getText("Reviews aren't available for this region yet.")).toBeVisible();
});

test('12. offline keeps the results, shows a banner and disables new searches', async ({
  app,
  page,
}) => {
  await app.launchAndSearch();
  await expectResults(app, NAMES_BY_DISTANCE);
  await app.openTab('Compare');

  await app.setDevice({connectivity: 'offline'});
  await app.openTab('Search');

  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expectResults(app, NAMES_BY_DISTANCE);
  await expect(app.getButton(/^Address/)).toBeDisabled();
  await expect(app.getButton('Current location')).toBeDisabled();
  await expect(app.getButton('Filters')).toBeDisabled();
  await expect(page.getByRole('radio', {name: '2 km'})).toBeDisabled();
});
