import {expect, expectResults, test} from './support/fixtures';

test('a delayed search shows progress and then its results', async ({app, page}) => {
  await app.launchAndSearch({server: 'fixed', responseDelayMs: 3000});

  await expect(page.getByRole('progressbar', {name: 'Searching…'})).toBeVisible();
  await expectResults(app, ['고정응답유치원']);
});

test('an empty list shows the empty state', async ({app}) => {
  await app.launchAndSearch({server: 'empty'});

  await expect(app.getText('No kindergartens within 5 km.')).toBeVisible();
  await expect(app.resultRows).toHaveCount(0);
});
