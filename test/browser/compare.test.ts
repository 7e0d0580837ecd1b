import {DEULKKOT, HANEUL, MUJIGAE, SAESSAK} from './support/catalogue';
import {expect, test} from './support/fixtures';

function getCell(page, label) {
  return page.getByRole('group', {name: label, exact: true});
}

test.describe('with two kindergartens in the tray', () => {
  test.beforeEach(async ({app, page}) => {
    await app.launchAndSearch();
    await app.addToCompare(HANEUL.name);
    await app.addToCompare(SAESSAK.name);
    await expect(page.getByRole('group', {name: /^Staff count, .*: 9/})).toHaveCount(2);
  });

  test('the names stay in view at the last row', async ({app}) => {
    await app.getText('Closing time').scrollIntoViewIfNeeded();

    await expect(app.getText(/^Distance$/)).not.toBeInViewport();
    await expect(app.getButton(HANEUL.name)).toBeInViewport();
  });

  test('a relaunch shows the saved distances before any search', async ({app, page}) => {
    await app.relaunch();
    await app.openTab('Compare');

    await expect(getCell(page, `Distance, ${HANEUL.name}: within 500 m, best`)).toBeVisible();
  });

  test('the table is viewable after a cold start offline', async ({app, page}) => {
    await app.setDevice({connectivity: 'offline'});
    await app.relaunch();
    await app.openTab('Compare');

    await expect(getCell(page, `Average experience, ${HANEUL.name}: 3.4 yrs, best`)).toBeVisible();
  });

  test('removing a column leaves the other without highlights', async ({app, page}) => {
    await app.getButton(`Remove ${HANEUL.name}`).click();

    await expect(
      getCell(page, `CCTV, ${SAESSAK.name}: 12 (may include the school's)`),
    ).toBeVisible();
    await expect(page.getByRole('group', {name: /, best$/})).toHaveCount(0);
  });

  test('the shared text rounds distances from a GPS fix', async ({app, page}) => {
    await app.getButton('Share').click();

    const message = page.getByRole('dialog', {name: 'KakaoTalk'});
    await expect(message).toContainText('Distance: within 500 m ★');
    await expect(message).not.toContainText('200 m');
  });

  test('adding a duplicate says so', async ({app}) => {
    await app.openTab('Search');
    await app.addToCompare(HANEUL.name);

    await expect(app.getText('Already in compare')).toBeVisible();
  });

  test('a closed kindergarten is dropped with a notice', async ({app, server}) => {
    await server.publishCatalogue([HANEUL]);
    await app.relaunch();
    await app.openTab('Compare');

    await expect(app.getText(`removed from compare: ${SAESSAK.name}`)).toBeVisible();
    await expect(app.getButton(/^Remove /)).toHaveAccessibleName(`Remove ${HANEUL.name}`);
  });

  test("a proxy's 404 drops nothing", async ({app, page}) => {
    await page.route('**/api/kindergartens/*', route =>
      route.fulfill({status: 404, body: 'Not Found'}),
    );
    await app.relaunch();
    await app.openTab('Compare');

    await expect(app.getText("Couldn't load kindergartens. Retry.")).toBeVisible();
    await expect(app.getButton(/^Remove /)).toHaveCount(2);
  });
});

test('figures that are still loading are not shown as undisclosed or shared', async ({
  app,
  page,
}) => {
  await page.route('**/api/kindergartens/*', () => {});
  await app.launchAndSearch();
  await app.addToCompare(HANEUL.name);
  await app.addToCompare(SAESSAK.name);

  await expect(getCell(page, `Staff count, ${HANEUL.name}: not loaded`)).toBeVisible();
  await expect(app.getButton('Share')).toBeDisabled();
});

test.describe('with four saved kindergartens', () => {
  test.beforeEach(async ({app}) => {
    await app.launchAndSearch();
    for (const {name} of [HANEUL, SAESSAK, DEULKKOT, MUJIGAE]) {
      await app.openDetail(name);
      await app.getButton('Save').click();
      await app.getButton('Back').click();
    }
    await app.relaunch();
    await app.openTab('Compare');
  });

  test('any of them can go into the tray', async ({app}) => {
    await app.getButton('Saved kindergartens').click();
    await expect(app.getButton(/^\+ compare: /)).toHaveCount(4);
    await app.getButton(`+ compare: ${HANEUL.name}`).click();
    await app.getButton(`+ compare: ${MUJIGAE.name}`).click();

    await expect(app.getButton(`Remove ${HANEUL.name}`)).toBeVisible();
    await expect(app.getButton(`Remove ${MUJIGAE.name}`)).toBeVisible();
  });

  test('a removal can be undone', async ({app}) => {
    await app.getButton('Saved kindergartens').click();
    await app.getButton(`Remove ${HANEUL.name} from saved`).click();
    expect((await app.readStorage()).savedKindergartens).not.toContain(HANEUL.name);

    await app.getButton(`Save ${HANEUL.name} again`).click();
    expect((await app.readStorage()).savedKindergartens).toContain(HANEUL.name);
  });

  test('one that has closed is marked and cannot be compared', async ({app, server}) => {
    await server.publishCatalogue([HANEUL, SAESSAK, DEULKKOT]);
    await app.getButton('Saved kindergartens').click();

    await expect(app.getText('No longer in the official data')).toHaveCount(1);
    await expect(app.getButton(`+ compare: ${MUJIGAE.name}`)).toHaveCount(0);
  });
});
