import {buildEnrolment, buildKindergarten} from '../support/kindergartens';
import type {AppDriver} from './support/AppDriver';
import {expect, expectResults, test} from './support/fixtures';

// In the 2026 school year.
const BIRTH_YEAR_BY_AGE = {3: '2022', 4: '2021'};

async function searchForAge(app: AppDriver, age: 3 | 4): Promise<void> {
  await app.launchAndSearch();
  const filters = await app.openFilters();
  await filters.getByRole('radio', {name: BIRTH_YEAR_BY_AGE[age]}).click();
  await filters.getByRole('radio', {name: 'Starting now'}).click();
  await app.applyFilters();
}

test.describe('when age 4 is full and age 5 is open', () => {
  test.beforeEach(async ({app, server}) => {
    const enrolment = buildEnrolment({4: [20, 20], 5: [24, 18]});
    await server.publishCatalogue([buildKindergarten({enrolment})]);
    await searchForAge(app, 4);
  });

  test('the row says full for a four-year-old', async ({app}) => {
    await expectResults(app, ['age 4 · full']);
  });

  test('the open-places filter excludes it for a four-year-old', async ({app}) => {
    const filters = await app.openFilters();
    await filters.getByText('Open places', {exact: true}).click();
    await app.applyFilters();

    await expect(app.getText('No kindergartens within 5 km.')).toBeVisible();
  });
});

test('a three-year-old finds a kindergarten that has only mixed classes', async ({app, server}) => {
  await server.publishCatalogue([
    buildKindergarten({enrolment: buildEnrolment({mixed: [18, 11]})}),
  ]);

  await searchForAge(app, 3);

  await expectResults(app, ['age 3 · open places 7.*mixed class: ask which ages']);
});
