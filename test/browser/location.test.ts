import {CHUNCHEON, HANEUL, SOYANG} from './support/catalogue';
import {expect, test} from './support/fixtures';

test('permission is requested only after a tap', async ({app, page}) => {
  const permissionPrompt = page.getByRole('dialog', {name: 'Location permission', exact: true});
  await app.launch({permission: 'prompt'});
  await app.getButton('Enter address').click();
  await app.getButton('Close').click();
  await expect(app.getText('Where should we look?')).toBeVisible();
  await expect(permissionPrompt).toBeHidden();

  await app.getButton('Current location').click();
  await permissionPrompt.getByRole('button', {name: 'Allow'}).click();

  await expect(app.getResultRow(HANEUL.name)).toBeVisible();
});

test('a relaunch skips Onboarding and has no search centre', async ({app}) => {
  await app.launchAndSearch();
  await expect(app.resultRows).toHaveCount(4);

  await app.relaunch();

  await expect(app.getText('Where should we look?')).toBeVisible();
});

for (const {permission, promptTitle, settingsTitle} of [
  {
    permission: 'denied',
    promptTitle: 'Location permission is needed',
    settingsTitle: 'System app settings',
  },
  {
    permission: 'blocked',
    promptTitle: 'Location is blocked for Naranhi',
    settingsTitle: 'System app settings',
  },
  {
    permission: 'disabled',
    promptTitle: 'Location is switched off',
    settingsTitle: 'System location settings',
  },
] as const) {
  test(`${permission} location works after it is allowed in settings`, async ({app, page}) => {
    await app.launchAndSearch({permission});

    await page
      .getByRole('dialog', {name: promptTitle})
      .getByRole('button', {name: 'Open settings'})
      .click();
    await page
      .getByRole('dialog', {name: settingsTitle})
      .getByRole('button', {name: 'Allow'})
      .click();
    await app.getButton('Current location').click();

    await expect(app.getResultRow(HANEUL.name)).toBeVisible();
  });
}

test('dismissing the settings prompt leaves the address field and no spinner', async ({
  app,
  page,
}) => {
  await app.launchAndSearch({permission: 'denied'});

  await app.getButton('Close').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getButton('Address or kindergarten name')).toBeEnabled();
  await expect(page.getByRole('progressbar', {includeHidden: true})).toHaveCount(0);
});

test('a fix that never comes ends in a message and the address field', async ({app, page}) => {
  await app.launchAndSearch({gpsFix: 'timeout'});
  await expect(page.getByRole('progressbar', {name: 'Finding your location'})).toBeVisible();

  await page.clock.fastForward('00:15');

  await expect(page.getByRole('alert')).toContainText("Couldn't find your location");
  await expect(app.getButton('Address or kindergarten name')).toBeEnabled();
  await expect(page.getByRole('progressbar', {includeHidden: true})).toHaveCount(0);
});

test('Retry takes a new fix after a failed one', async ({app, page}) => {
  await app.launchAndSearch({gpsFix: 'unavailable'});
  await expect(page.getByRole('alert')).toContainText("Couldn't find your location");
  await app.setDevice({gpsFix: 'precise'});

  await app.getButton('Retry').click();

  await expect(app.resultRows).toHaveCount(4);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an approximate fix gives results with a caveat', async ({app, page}) => {
  await app.launchAndSearch({gpsFix: 'approximate'});

  await expect(app.resultRows).toHaveCount(4);
  await expect(page.getByRole('alert')).toContainText('Your location is approximate');
});

test('an address picked while a fix is pending is not disturbed by its timeout', async ({
  app,
  page,
}) => {
  await app.launchAndSearch({gpsFix: 'timeout'});
  await app.getButton('Address or kindergarten name').click();
  await app.pickAddress('영서로');

  await page.clock.fastForward('00:15');

  await expect(app.getResultRow(SOYANG.name)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the current location button searches around the new position', async ({app}) => {
  await app.launchAndSearch();
  await expect(app.resultRows).toHaveCount(4);
  await app.setDevice({position: CHUNCHEON});

  await app.getButton('Current location').click();

  await expect(app.resultRows).toHaveText([new RegExp(SOYANG.name)]);
});
