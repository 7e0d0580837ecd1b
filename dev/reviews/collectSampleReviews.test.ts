import {expect, onTestFinished, test} from 'vitest';

import {listReviews} from '../../server/src/reviews/reviewStore';
import {publishKindergartens, TEST_TIME} from '../../test/support/api';
import {createTestDatabase} from '../../test/support/database';
import {buildKindergarten} from '../../test/support/kindergartens';
import {collectSampleReviews} from './collectSampleReviews';

test("the collector keeps the six parents' posts of the nine templates", async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await publishKindergartens(database, [buildKindergarten()]);

  await collectSampleReviews(database, () => TEST_TIME);

  const reviews = await listReviews(database.queries, 'K1', TEST_TIME);
  expect(reviews.map(({url}) => Number(url.at(-1))).sort()).toEqual([1, 2, 3, 4, 5, 6]);
});
