import {expect, onTestFinished, test} from 'vitest';

import {kindergartenSchema} from '@naranhi/core/api/kindergarten';

import {parseDisclosure} from '../../server/src/disclosure/parseDisclosure';
import {readTables} from '../../server/src/tabular/readTables';
import {runDataCommand} from '../support/commands';
import {createTestDatabase, type TestDatabase} from '../support/database';
import {loadKindergartens} from '../support/disclosure';
import {getRealDataPath} from '../support/realData';

const EXPORT_DIRECTORY = 'open-api/excel-exports-2021-1-gwangjin';

async function createDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database;
}

/** Each directory's name starts with its term. */
async function importDirectory(database: TestDatabase, directoryName: string, ...flags: string[]) {
  const directory = getRealDataPath(`kindergartens/${directoryName}`);
  const args = ['import-term', directory, '--term', directoryName.slice(0, 6), ...flags];
  return runDataCommand(args, {environment: {DATABASE_URL: database.url}});
}

async function parseFile(relativePath: string, term: string) {
  return parseDisclosure({term, tables: await readTables(getRealDataPath(relativePath))});
}

test('56 Incheon kindergartens keep their id from the nationwide file and one is new', async () => {
  const database = await createDatabase();
  await importDirectory(database, '2025-1-nationwide');
  const namesById = new Map((await loadKindergartens(database)).map(({id, name}) => [id, name]));
  await importDirectory(database, '2026-1-incheon-57', '--partial');

  const kindergartens = await loadKindergartens(database);
  const updated = kindergartens.filter(({dataTerm}) => dataTerm === '2026-1');
  expect(kindergartens).toHaveLength(7441);
  expect(updated.filter(({id, name}) => namesById.get(id) === name)).toHaveLength(56);
});

test('the Incheon downloads fill every section of all 57 kindergartens', async () => {
  const database = await createDatabase();
  await importDirectory(database, '2026-1-incheon-57');

  const kindergartens = await loadKindergartens(database);
  expect(kindergartens).toHaveLength(57);
  for (const kindergarten of kindergartens) {
    expect(kindergartenSchema.parse(kindergarten)).toMatchObject({
      // The two datasets spell the same time differently.
      closeTime: kindergarten.afterSchoolCloseTime,
      afterSchoolCloseTime: expect.any(String),
      classroomAreaM2: expect.any(Number),
      staffTotal: expect.any(Number),
      staffByExperience: {gte6: expect.any(Number)},
      mealWording: expect.any(String),
      busCount: expect.any(Number),
      cctvCount: expect.any(Number),
    });
  }
});

test('the Daejeon workbooks load 242 kindergartens and place none', async () => {
  const {stdout} = await importDirectory(await createDatabase(), '2023-1-daejeon');
  expect(stdout).toContain('242 kindergartens loaded (0 kept their id, 242 new), 0 placed');
  expect(stdout).toContain('Skipped: 0');
});

test('an Open API response gives official codes and the general fields', async () => {
  const {general} = await parseFile('open-api/basicInfo2_2026-2_seongdong.json', '2026-2');
  expect(general).toHaveLength(5);
  for (const {identity, fields} of general) {
    const {homepage, ...mandatoryFields} = fields;
    expect(identity.officialCode).toHaveLength(36);
    expect(JSON.stringify(mandatoryFields)).not.toContain('null');
  }
});

test.each([
  ['safety', 'open-api/safetyEdu_2019_gangnam.cp949.json', 'cctvCount', 44],
  ['safety', `${EXPORT_DIRECTORY}/safetyEdu.csv`, 'cctvCount', 29],
  ['rooms', `${EXPORT_DIRECTORY}/classArea.csv`, 'indoorPlaygroundAreaM2', 14],
  ['staff', `${EXPORT_DIRECTORY}/teachersInfo.csv`, 'staffTotal', 29],
  ['tenure', `${EXPORT_DIRECTORY}/yearOfWork.csv`, 'staffByExperience', 29],
  ['meals', `${EXPORT_DIRECTORY}/schoolMeal.csv`, 'mealWording', 29],
  ['bus', `${EXPORT_DIRECTORY}/schoolBus.csv`, 'busCount', 29],
] as const)("reads the Open API's %s spellings in %s", async (section, file, field, knownCount) => {
  const {sectionEntries, findings} = await parseFile(file, '2021-1');
  const values = [...sectionEntries.values()].map(entry => entry.fieldsBySection[section]![field]);
  expect(values.filter(value => value !== null)).toHaveLength(knownCount);
  expect(findings.warnings).toEqual([]);
});

test('the old general export is rejected for its missing quota columns', async () => {
  await expect(parseFile(`${EXPORT_DIRECTORY}/basicInfo.csv`, '2021-1')).rejects.toThrow(
    'lacks these columns: 인가총정원수',
  );
});
