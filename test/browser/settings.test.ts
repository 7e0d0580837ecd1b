import {HANEUL, SAESSAK} from './support/catalogue';
import {expect, test} from './support/fixtures';

async function openSettings(app) {
  await app.launchAndSearch();
  await app.openTab('Settings');
}

async function sendFeedback(app, text) {
  await app.getButton('Send feedback').click();
  await app.page.getByRole('textbox').fill(text);
  await app.getButton('Send').click();
}

test('shows the range of loaded terms', async ({app, server}) => {
  await server.publishCatalogue([HANEUL, {...SAESSAK, dataTerm: '2025-2'}]);
  await openSettings(app);

  await expect(app.getButton(/^Data sources/)).toContainText('Data as of 2025-2 to 2026-1');
});

test('clears the compare tray', async ({app}) => {
  await app.launchAndSearch();
  await app.addToCompare(HANEUL.name);
  await app.openTab('Settings');
  await app.getButton(/^Clear the compare tray/).click();
  await app.getButton('Clear').click();
  await app.openTab('Compare');

  await expect(app.getText('Add kindergartens from search to compare.')).toBeVisible();
});

test('clears recent addresses from device storage', async ({app}) => {
  const address = {
    id: 'a',
    label: '서울 중구',
    lat: 37.5,
    lng: 127,
    usedAt: '2026-05-01T00:00:00Z',
  };
  await app.launch({}, {recentAddresses: JSON.stringify({version: 1, value: [address]})});
  await app.getButton('Use my location').click();
  await app.openTab('Settings');
  await app.getButton(/^Clear recent addresses/).click();
  await app.getButton('Clear').click();

  await expect(app.getText('Recent addresses cleared')).toBeVisible();
  expect((await app.readStorage()).recentAddresses).not.toContain(address.label);
});

test('keeps the chosen language after a relaunch', async ({app, page}) => {
  await openSettings(app);
  await app.getButton(/^Language/).click();
  await page.getByRole('radio', {name: '한국어'}).click();
  await expect(app.getButton('의견 보내기')).toBeVisible();
  await app.relaunch();

  await expect(page.getByRole('tab', {name: '설정'})).toBeVisible();
});

test('stores the feedback that was sent', async ({app, server}) => {
  await openSettings(app);
  await sendFeedback(app, '지도가 편해요');

  await expect(app.getText('Your feedback was sent')).toBeVisible();
  const {rows} = await server.database.pool.query('select text from feedback');
  expect(rows).toContainEqual({text: '지도가 편해요'});
});

test('keeps the feedback draft when sending fails', async ({app, page}) => {
  await openSettings(app);
  await app.setDevice({server: 'failing'});
  await sendFeedback(app, '원비도 보고 싶어요');

  await expect(app.getText("Couldn't send")).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('원비도 보고 싶어요');
});

test("shows a dependency's licence text", async ({app, page}) => {
  await openSettings(app);
  await app.getButton('Open-source licences').click();
  await app.getButton(/^@gorhom\/bottom-sheet/).click();

  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});
