import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {importChildcare} from '../../server/src/childcare/importChildcare';
import {importTerm} from '../../server/src/disclosure/importTerm';
import {readTables} from '../../server/src/tabular/readTables';
import {importVacancies} from '../../server/src/vacancies/importVacancies';
import {createTestDatabase, type TestDatabase} from '../support/database';
import {loadKindergartens} from '../support/disclosure';
import {getRealDataPath} from '../support/realData';

const SEOUL_FILE = 'childcare/seoul_childcare_standard_2026-07.cp949.csv';
const PORTAL_FILE = 'childcare/childcare_basic_2026-06-30_jeonnam-gwangju.xls';

async function readOptions(relativePath: string) {
  return {
    tables: await readTables(getRealDataPath(relativePath)),
    clock: () => new Date('2026-09-01'),
  };
}

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
  const options = await readOptions('kindergartens/2025-1-nationwide/general.csv');
  await importTerm(database, {...options, term: '2025-1'});
});
afterAll(() => database.drop());

describe.each([
  {file: SEOUL_FILE, date: '2026-07-21', loadedCount: 969, placedCount: 966, closedCount: 3033},
  {file: PORTAL_FILE, date: '2026-06-30', loadedCount: 384, placedCount: 384, closedCount: 882},
])('$file', ({file, ...expectedReport}) => {
  test('loads the operating home-based centres', async () => {
    const report = await importChildcare(database, await readOptions(file));

    expect(report).toMatchObject({...expectedReport, removedCount: 0});
  });

  test('changes nothing when imported again', async () => {
    const options = await readOptions(file);
    await importChildcare(database, options);

    expect((await importChildcare(database, options)).isChanged).toBe(false);
  });
});

test("converts nearly all of Seoul's 954 sets of tenure percentages to counts", async () => {
  await importChildcare(database, await readOptions(SEOUL_FILE));

  const records = await loadKindergartens(database);
  expect(records.filter(record => record.staffByExperience).length).toBeGreaterThanOrEqual(950);
});

test('recognises at least 3,000 of the 3,032 kindergartens in the vacancy file', async () => {
  const report = await importVacancies(
    database,
    await readOptions('vacancies/vacancies_2026-08.csv'),
  );

  expect(report.matchedCount + report.unmatchedCount).toBe(3032);
  expect(report.matchedCount).toBeGreaterThanOrEqual(3000);
});
