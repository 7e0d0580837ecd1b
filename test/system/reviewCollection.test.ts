import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {range} from 'es-toolkit';
import {expect, onTestFinished, test, vi} from 'vitest';

import {type SearchHandler, startPortalStandIn} from '../../dev/reviews/portalStandIn';
import {publishKindergartens} from '../support/api';
import {runDataCommand} from '../support/commands';
import {createTestDatabase} from '../support/database';
import {buildKindergarten} from '../support/kindergartens';
import {buildPost} from '../support/reviews';

const KINDERGARTEN_COUNT = 10;
/** The first request of the third batch of four. */
const KILL_REQUEST_NUMBER = 9;

test('collect-reviews resumes after SIGKILL without repeating completed searches', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await publishKindergartens(
    database,
    range(KINDERGARTEN_COUNT).map(index =>
      buildKindergarten({id: `K${index}`, name: `제${index}유치원`}),
    ),
  );
  const handleSearch = vi.fn<SearchHandler>();
  const portal = await startPortalStandIn(handleSearch);
  onTestFinished(portal.close);

  const environment = {DATABASE_URL: database.url, ...portal.environments.naver};
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/cli/main.ts', 'collect-reviews'],
    {
      env: {...process.env, ...environment, DAUM_API_KEY: ''},
      stdio: 'ignore',
    },
  );
  handleSearch.mockImplementation(({sourceType, query}) => {
    if (handleSearch.mock.calls.length === KILL_REQUEST_NUMBER) child.kill('SIGKILL');
    return sourceType === 'blog' ? [buildPost({title: query})] : [];
  });
  await once(child, 'exit');
  expect(child.signalCode).toBe('SIGKILL');

  const {stdout} = await runDataCommand(['collect-reviews'], {environment});
  expect(stdout).toContain('completed 12 of 12 due searches');
  expect(await database.queries.selectFrom('review').select('id').execute()).toHaveLength(
    KINDERGARTEN_COUNT,
  );
});
