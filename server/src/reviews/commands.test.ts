import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';

import {type PortalStandIn, startPortalStandIn} from '../../../dev/reviews/portalStandIn';
import {publishKindergartens, TEST_TIME} from '../../../test/support/api';
import {runDataCommand} from '../../../test/support/commands';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {buildKindergarten} from '../../../test/support/kindergartens';
import {buildPost, buildReview, clearReviews} from '../../../test/support/reviews';
import {writeTemporaryFile} from '../../../test/support/temporaryFiles';
import {listReviews, saveReviews} from './reviewStore';

let database: TestDatabase;
let portal: PortalStandIn;

beforeAll(async () => {
  database = await createTestDatabase();
  portal = await startPortalStandIn(({sourceType}) => (sourceType === 'blog' ? [buildPost()] : []));
  await publishKindergartens(database, [buildKindergarten()]);
});
beforeEach(() => clearReviews(database));
afterAll(() => Promise.all([database.drop(), portal.close()]));

function runCommand(args: string[], environment: NodeJS.ProcessEnv = {}) {
  return runDataCommand(args, {
    environment: {DATABASE_URL: database.url, ...environment},
    clock: () => TEST_TIME,
  });
}

describe('collect-reviews', () => {
  test('names the settings when no key is set', async () => {
    expect((await runCommand(['collect-reviews'])).stdout).toContain('DAUM_API_KEY');
  });

  test('deletes expired reviews when no key is set', async () => {
    await saveReviews(database.queries, [buildReview({seenAt: new Date('2026-05-01')})]);
    await runCommand(['collect-reviews']);
    expect(await database.queries.selectFrom('review').selectAll().execute()).toEqual([]);
  });

  test('stores a post that both providers return once', async () => {
    const {naver, daum} = portal.environments;
    expect(await runCommand(['collect-reviews'], {...naver, ...daum})).toMatchObject({exitCode: 0});
    expect(await listReviews(database.queries, 'K1', TEST_TIME)).toHaveLength(1);
  });

  test('fails on a bad key without printing it', async () => {
    const environment = {...portal.environments.naver, NAVER_API_KEY: 'wrong-secret'};
    const {exitCode, stdout, stderr} = await runCommand(['collect-reviews'], environment);
    expect(exitCode).toBe(1);
    expect(stderr).toContain('naver blog search failed: unauthorized (HTTP 401). Check the key');
    expect(stdout + stderr).not.toContain('wrong-secret');
  });

  test('runs the second provider after the first has failed', async () => {
    const {naver, daum} = portal.environments;
    const {stdout} = await runCommand(['collect-reviews'], {
      ...naver,
      ...daum,
      NAVER_API_KEY: 'wrong',
    });
    expect(stdout).toContain('daum: completed 2 of 2 due searches');
  });
});

describe('judge-reviews', () => {
  const row = {
    ...buildPost(),
    kindergartenName: '하늘빛유치원',
    kindergartenAddress: '서울 중구',
    sourceName: null,
  };

  async function judgeRows(rows: object[]) {
    const filePath = await writeTemporaryFile(
      'rows.jsonl',
      `\ufeff${rows.map(each => JSON.stringify(each)).join('\r\n')}\r\n\r\n`,
    );
    return runCommand(['judge-reviews', filePath]);
  }

  test('prints only one JSON line for each row', async () => {
    const {stdout} = await judgeRows([
      {...row, id: 'a'},
      {...row, id: 'b', title: '하늘빛유치원 간식 납품'},
    ]);
    expect(stdout).toBe(
      '{"id":"a","relevant":true,"adScore":0}\n{"id":"b","relevant":false,"adScore":0.7}\n',
    );
  });

  test('rejects a file without rows', async () => {
    expect((await judgeRows([])).stderr).toContain('has no rows');
  });

  test('names the line and field of an invalid row', async () => {
    expect(
      await judgeRows([
        {...row, id: 'a'},
        {...row, id: 'b', title: 7},
      ]),
    ).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining('Line 2 is invalid. title:'),
    });
  });
});

describe('hide-review', () => {
  test('deletes a post by another spelling of its URL', async () => {
    await saveReviews(database.queries, [buildReview({url: 'https://blog.naver.com/sample/1'})]);
    const {stdout} = await runCommand(['hide-review', 'http://m.blog.naver.com/sample/1']);
    expect(stdout).toContain('Stored reviews deleted: 1.');
    expect(await listReviews(database.queries, 'K1', TEST_TIME)).toEqual([]);
  });

  test('rejects text that is not a web URL', async () => {
    expect((await runCommand(['hide-review', 'sample/1'])).stderr).toContain('Expected an http://');
  });
});
