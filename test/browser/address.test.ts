import type {AppDriver} from './support/AppDriver';
import {HANEUL, SOYANG} from './support/catalogue';
import {expect, test} from './support/fixtures';
import {holdRequests} from './support/holdRequests';

function getSection(app: AppDriver, name: string) {
  return app.page.getByRole('group', {name, exact: true});
}

function getRecentAddresses(app: AppDriver) {
  return getSection(app, 'Recent addresses').getByRole('button', {name: /^(?!Delete)/});
}

/** Starts and ends on Address entry. */
async function pickAddresses(app: AppDriver, queries: string[]) {
  for (const query of queries) {
    await app.pickAddress(query);
    await app.getButton(/^Address: /).click();
  }
}

test.beforeEach(async ({app}) => {
  await app.launch();
  await app.getButton('Enter address').click();
});

test('the field has the focus without a tap', async ({page}) => {
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('a picked address becomes the search centre', async ({app}) => {
  await app.pickAddress('영서로');

  await expect(app.getButton(/^Address: .*영서로/)).toBeVisible();
  await expect(app.resultRows).toHaveText([new RegExp(SOYANG.name)]);
});

test('suggestions that arrive mid-syllable do not interrupt Hangul composition', async ({
  app,
  context,
  page,
}) => {
  const session = await context.newCDPSession(page);
  const setComposition = (text: string) =>
    session.send('Input.imeSetComposition', {text, selectionStart: 1, selectionEnd: 1});
  await page.getByRole('textbox').fill('영');

  await setComposition('ㅅ');
  await expect(getSection(app, 'Addresses')).toContainText('영서로');
  await setComposition('서');

  await expect(page.getByRole('textbox')).toHaveValue('영서');
});

test('late suggestions do not replace those for newer text', async ({app, page}) => {
  const heldRequests = await holdRequests(page, url => url.searchParams.get('q') === '세종대로');
  await page.getByRole('textbox').fill('세종대로');
  await heldRequests.waitForRequest();
  await page.getByRole('textbox').fill('영서로');
  await expect(getSection(app, 'Addresses')).toContainText('영서로');

  await heldRequests.release();

  await expect(getSection(app, 'Addresses')).not.toContainText('세종대로');
});

test('text without a match says so', async ({app, page}) => {
  await page.getByRole('textbox').fill('없는주소');

  await expect(app.getText('Nothing matches “없는주소”')).toBeVisible();
});

test('clearing the text returns to the examples', async ({app, page}) => {
  await page.getByRole('textbox').fill('영서로');

  await app.getButton('Clear text').click();

  await expect(page.getByRole('textbox')).toHaveValue('');
  await expect(getSection(app, 'You can search by')).toBeVisible();
});

test('Retry loads suggestions for the text that failed', async ({app, page}) => {
  await app.setDevice({server: 'failing'});
  await page.getByRole('textbox').fill('영서로');
  await expect(page.getByRole('alert')).toContainText("Couldn't load suggestions");
  await app.setDevice({server: 'real'});

  await app.getButton('Retry').click();

  await expect(getSection(app, 'Addresses')).toContainText('영서로');
});

test('name matches are listed while address search fails', async ({app, page}) => {
  await page.route('**/api/geocode?*', route => route.fulfill({status: 503}));
  await page.getByRole('textbox').fill('하늘빛');

  await expect(getSection(app, 'Kindergartens')).toContainText('하늘빛유치원');
  await expect(page.getByRole('alert')).toContainText("Couldn't load suggestions");
});

test('text typed offline is looked up on reconnection', async ({app, page}) => {
  await app.setDevice({connectivity: 'offline'});
  await page.getByRole('textbox').fill('영서로');
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await app.setDevice({connectivity: 'online'});

  await expect(getSection(app, 'Addresses')).toContainText('영서로');
});

test.describe('recent addresses', () => {
  test('are the newest five', async ({app}) => {
    await pickAddresses(app, ['종로구', '세종대로', '덕수궁길', '새문안로', '퇴계로', '영서로']);

    await expect(getRecentAddresses(app)).toHaveText([
      /영서로/,
      /퇴계로/,
      /새문안로/,
      /덕수궁길/,
      /세종대로/,
    ]);
  });

  test('can be deleted one by one', async ({app}) => {
    await pickAddresses(app, ['퇴계로', '영서로']);

    await app.getButton(/^Delete .*영서로/).click();

    await expect(getRecentAddresses(app)).toHaveText([/퇴계로/]);
  });

  test('set the search centre', async ({app}) => {
    await pickAddresses(app, ['영서로', '퇴계로']);

    await getRecentAddresses(app).filter({hasText: '영서로'}).click();

    await expect(app.getResultRow(SOYANG.name)).toBeVisible();
  });

  test('put the newest one tap away after a relaunch', async ({app}) => {
    await app.pickAddress('영서로');
    await app.relaunch();

    await app.getButton(/^Near .*영서로/).click();

    await expect(app.getResultRow(SOYANG.name)).toBeVisible();
  });
});

test('namesakes are told apart by district, and each opens its own Detail', async ({
  app,
  page,
  server,
}) => {
  await server.publishCatalogue([HANEUL, {...SOYANG, name: HANEUL.name}]);

  await page.getByRole('textbox').fill('하늘빛');
  await expect(app.getButton(`${HANEUL.name}, 서울 중구, Private`)).toBeVisible();
  await app.getButton(`${HANEUL.name}, 강원 춘천시, Private`).click();

  await expect(app.getText(SOYANG.address)).toBeVisible();
});
