import {HANEUL} from './support/catalogue';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({app, page}) => {
  await app.launchAndSearch();
  await app.addToCompare(HANEUL.name);
  // Without a canvas, the map throws whenever it is shown.
  await page.evaluate(() => delete HTMLCanvasElement.prototype.getContext);
  await app.getButton('Map').click();
  await expect(app.getText('Something went wrong')).toBeVisible();
  await app.getButton('Restart').click();
});

test('a restart does not return to the view that crashed', async ({app}) => {
  await app.getButton('Current location').click();

  await expect(app.getResultRow(HANEUL.name)).toBeVisible();
});

test('a restart keeps the compare tray', async ({app}) => {
  await app.openTab('Compare');

  await expect(app.getButton(`Remove ${HANEUL.name}`)).toBeVisible();
});
