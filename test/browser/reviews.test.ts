import {range} from 'es-toolkit';

import {saveReviews} from '../../server/src/reviews/reviewStore';
import {buildReview, clearReviews} from '../support/reviews';
import type {AppDriver} from './support/AppDriver';
import {CHUNCHEON, HANEUL, SOYANG} from './support/catalogue';
import {expect, test} from './support/fixtures';

const REVIEW = buildReview();
const REVIEWS_ROUTE = '**/api/kindergartens/K1/reviews';
const PORTAL_BUTTON = 'Search for reviews on Naver';

test.afterEach(({server}) => clearReviews(server.database));

async function openReviews(app: AppDriver): Promise<void> {
  await app.launchAndSearch();
  await app.openDetail(HANEUL.name);
}

test.describe('with a review', () => {
  test.beforeEach(async ({app, server}) => {
    await saveReviews(server.database.queries, [REVIEW]);
    await openReviews(app);
  });

  test('the card shows its source, date, snippet and badges', async ({page}) => {
    const card = page.getByRole('link', {name: REVIEW.title});
    await expect(card).toContainText('Blog · 1 May 2026');
    await expect(card).toContainText(REVIEW.snippet);
    await expect(card).toContainText('Naver search · blog.example.com');
    await expect(card).toContainText('Recent');
    await expect(card).toContainText('Low likelihood of being advertising');
    await expect(card).not.toContainText('Needs checking');
  });

  test('the badge guide says that no sign of advertising was found, not that there is none', async ({
    app,
    page,
  }) => {
    await app.getButton('What the badges mean').click();
    const guide = page.getByRole('dialog', {name: 'What the badges mean'});
    await expect(guide).toContainText('No sign of advertising was found in the title or snippet.');
    await expect(guide).toContainText('The full post may still be sponsored');
  });

  test('the browser shows the host of the current page', async ({app, page}) => {
    await page.getByRole('link', {name: REVIEW.title}).click();
    await app.getButton('Link to another site').click();
    await expect(page.getByRole('heading', {name: 'other.example'})).toBeVisible();
    await app.getButton('Previous page').click();
    await expect(page.getByRole('heading', {name: 'blog.example.com'})).toBeVisible();
  });

  test('the browser ignores a link to another app', async ({app, page}) => {
    await page.getByRole('link', {name: REVIEW.title}).click();
    await app.getButton('Link to another app').click();
    await expect(page.getByRole('article', {name: 'Web page'})).toContainText(REVIEW.url);
  });

  test('a page that failed to load can be retried', async ({app, page}) => {
    const card = page.getByRole('link', {name: REVIEW.title});
    await card.waitFor();
    await app.setDevice({connectivity: 'offline'});
    await card.click();
    await expect(app.getText("Couldn't load this page")).toBeVisible();
    await app.setDevice({connectivity: 'online'});
    await app.getButton('Retry').click();
    await expect(page.getByRole('article', {name: 'Web page'})).toContainText(REVIEW.url);
  });
});

test('an undated review reads "date unknown"', async ({app, server}) => {
  await saveReviews(server.database.queries, [buildReview({sourceType: 'cafe', postedAt: null})]);
  await openReviews(app);
  await expect(app.getText('Café · date unknown')).toBeVisible();
});

test('reviews after the fifth appear on request', async ({app, page, server}) => {
  const reviews = range(7).map(index => buildReview({url: `https://blog.example.com/${index}`}));
  await saveReviews(server.database.queries, reviews);
  await openReviews(app);
  await app.getButton('Show 2 more').click();
  await expect(page.getByRole('link', {name: REVIEW.title})).toHaveCount(7);
});

test("without reviews, a button opens the portal's own search", async ({app, page}) => {
  await openReviews(app);
  await expect(app.getText('No parent reviews found yet.')).toBeVisible();
  await app.getButton(PORTAL_BUTTON).click();
  await expect(page.getByRole('heading', {name: 'm.search.naver.com'})).toBeVisible();
  await expect(page.getByRole('article', {name: 'Web page'})).toContainText(
    encodeURIComponent(HANEUL.name),
  );
});

test('an unsupported region has no portal search', async ({app}) => {
  await app.launchAndSearch({position: CHUNCHEON});
  await app.openDetail(SOYANG.name);
  await expect(app.getText("Reviews aren't available for this region yet.")).toBeVisible();
  await expect(app.getButton(PORTAL_BUTTON)).toHaveCount(0);
});

test('a failed request offers Retry and is not shown as "none found"', async ({app, page}) => {
  await page.route(REVIEWS_ROUTE, route => route.fulfill({status: 503}), {times: 1});
  await openReviews(app);
  await expect(app.getText("Couldn't load reviews.")).toBeVisible();
  await app.getButton('Retry').click();
  await expect(app.getText('No parent reviews found yet.')).toBeVisible();
});

test('reviews requested offline load after reconnecting', async ({app, page}) => {
  await page.route(REVIEWS_ROUTE, route => route.abort(), {times: 1});
  await openReviews(app);
  await app.getText("Couldn't load reviews.").waitFor();
  await app.setDevice({connectivity: 'offline'});
  await app.getButton('Retry').click();
  await expect(app.getText('Reviews will load when you reconnect.')).toBeVisible();
  await app.setDevice({connectivity: 'online'});
  await expect(app.getText('No parent reviews found yet.')).toBeVisible();
});
