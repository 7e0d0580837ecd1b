import {CHUNCHEON, HANEUL, SOYANG} from './support/catalogue';
import {expect, test} from './support/fixtures';

test.describe('on a desktop', () => {
  test.use({viewport: {width: 1280, height: 720}});

  test('typed coordinates become the GPS fix', async ({page}) => {
    const phone = page.frameLocator('iframe');
    await page.goto('/');

    await page.getByLabel('Latitude, longitude').fill(`${CHUNCHEON.lat}, ${CHUNCHEON.lng}`);
    await phone.getByRole('button', {name: 'Use my location'}).click();

    await expect(phone.getByText(SOYANG.name)).toBeVisible();
  });

  test('Fresh install returns to Onboarding and the permission prompt', async ({app, page}) => {
    const phone = page.frameLocator('iframe');
    await page.goto('/');
    await phone.getByRole('button', {name: 'Use my location'}).click();
    await expect(phone.getByText(HANEUL.name)).toBeVisible();

    await page.getByRole('button', {name: 'Fresh install'}).click();

    await expect(phone.getByText(app.labels.onboarding.locationTitle)).toBeVisible();
    await phone.getByRole('button', {name: 'Use my location'}).click();
    await expect(phone.getByRole('dialog', {name: 'Location permission'})).toBeVisible();
  });
});

test('at phone width, one tap opens the panel that controls the running app', async ({page}) => {
  const phone = page.frameLocator('iframe');
  await page.goto('/');
  await phone.getByRole('button', {name: 'Use my location'}).click();
  await expect(phone.getByRole('tab', {name: 'Settings'})).toBeInViewport({ratio: 0.99});

  await page.getByRole('button', {name: 'Device'}).click();
  await page.getByRole('radio', {name: 'Airplane mode'}).click();
  await page.getByRole('button', {name: 'Done'}).click();

  await expect(phone.getByRole('alert')).toContainText("You're offline");
});
