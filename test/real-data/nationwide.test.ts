import fs from 'node:fs';

import {parse as parseCsv} from 'csv-parse/sync';
import {sum, sumBy} from 'es-toolkit';
import type {FastifyInstance} from 'fastify';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {type Kindergarten, kindergartenSchema} from '@naranhi/core/api/kindergarten';
import {searchParametersSchema, type SearchResponse} from '@naranhi/core/api/search';
import {hasCoordinates} from '@naranhi/core/rules/distance';
import {matchesFilters} from '@naranhi/core/rules/filters';
import {countOpenPlaces} from '@naranhi/core/rules/openPlaces';

import {buildTestApp} from '../support/api';
import {runDataCommand} from '../support/commands';
import {createTestDatabase, type TestDatabase} from '../support/database';
import {loadKindergartens} from '../support/disclosure';
import {getRealDataPath} from '../support/realData';

const FILE_PATH = getRealDataPath('kindergartens/2025-1-nationwide/general.csv');

let database: TestDatabase;
let app: FastifyInstance;
let kindergartens: Kindergarten[];

beforeAll(async () => {
  database = await createTestDatabase();
  await importFile();
  kindergartens = await loadKindergartens(database);
  app = buildTestApp(database);
});
afterAll(async () => {
  await app.close();
  await database.drop();
});

function importFile() {
  const environment = {DATABASE_URL: database.url};
  return runDataCommand(['import-term', FILE_PATH, '--term', '2025-1'], {environment});
}

async function searchKindergartens(query: Record<string, string>) {
  return (await app.inject({url: '/kindergartens', query})).json<SearchResponse>().kindergartens;
}

test('all 7,440 rows become valid records', () => {
  expect(kindergartenSchema.array().parse(kindergartens)).toHaveLength(7440);
});

test('open places add up to 134,811', () => {
  expect(sumBy(kindergartens, record => countOpenPlaces(record) ?? 0)).toBe(134_811);
});

test("no owner's or head's name is stored", () => {
  expect(JSON.stringify(kindergartens)).not.toContain('"홍길동"');
});

test('importing the file again changes nothing', async () => {
  expect((await importFile()).stdout).toContain('Nothing changed.');
});

test('a 1 km search at Seoul City Hall lists two kindergartens by distance', async () => {
  expect(await searchKindergartens({lat: '37.5665', lng: '126.978', radiusKm: '1'})).toMatchObject([
    {name: '서울덕수초등학교병설유치원', distanceM: 412, busCount: null, cctvCount: null},
    {name: '영락유치원', distanceM: 990, busCount: null, cctvCount: null},
  ]);
});

test('only the kindergarten that is plotted 288 km from Bundang is unplaced', () => {
  expect(kindergartens.filter(record => !hasCoordinates(record))).toMatchObject([
    {name: '동명유치원', district: '경기 성남시 분당구'},
  ]);
});

test.each([
  ['Baengnyeong', '37.97', '124.71'],
  ['Ulleung', '37.49', '130.9'],
  ['Heuksan', '34.68', '125.43'],
  ['Chuja', '33.96', '126.3'],
])('a search on %s Island finds a kindergarten', async (_, lat, lng) => {
  expect(await searchKindergartens({lat, lng})).not.toEqual([]);
});

// The expected results use the CSV alone, with none of the importer's or core's code.
describe('filters agree with a plain calculation', () => {
  type Row = Record<string, string>;
  const rows = parseCsv<Row>(fs.readFileSync(FILE_PATH), {columns: true, bom: true});

  function getClass(row: Row, age: string) {
    const prefix = age === '혼합' ? age : `만${age}세`;
    const quota = Number(row[age === '혼합' ? '혼합정원수' : `${age}세정원수`]);
    const childCount = Number(row[`${prefix}원아수`]);
    return {isRun: Number(row[`${prefix}학급수`]) > 0, placeCount: quota - childCount};
  }

  function hasPlace(row: Row) {
    return sum(['3', '4', '5', '혼합'].map(age => getClass(row, age).placeCount)) > 0;
  }

  function listClasses(row: Row, age: string) {
    return [getClass(row, age), getClass(row, '혼합')].filter(({isRun}) => isRun);
  }

  function hasPlaceForAge(row: Row, age: string) {
    return hasPlace(row) && listClasses(row, age).some(({placeCount}) => placeCount > 0);
  }

  function getCloseTime(row: Row) {
    return row.운영시간!.split('~')[1]!;
  }

  function toSiteKey(name: string, address: string) {
    return `${name}${address}`.replace(/\s/g, '');
  }

  describe.each<[Record<string, string>, (row: Row) => boolean]>([
    [{hasVacancy: 'true'}, hasPlace],
    [{specialClass: 'true'}, row => Number(row.특수학급수) > 0],
    [{openUntil: '19:00'}, row => getCloseTime(row) >= '19시00분'],
    [{openUntil: '19:30'}, row => getCloseTime(row) >= '19시30분'],
    [{age: '3'}, row => listClasses(row, '3').length > 0],
    [{age: '4'}, row => listClasses(row, '4').length > 0],
    [{age: '5'}, row => listClasses(row, '5').length > 0],
    [{age: '3', hasVacancy: 'true'}, row => hasPlaceForAge(row, '3')],
    [{age: '4', hasVacancy: 'true'}, row => hasPlaceForAge(row, '4')],
    [{age: '5', hasVacancy: 'true'}, row => hasPlaceForAge(row, '5')],
  ])('%j', (filters, isExpectedRow) => {
    const densestSearch = {lat: '37.49994', lng: '126.72389', radiusKm: '5'};

    function listExpectedIds() {
      const keys = new Set(
        rows.filter(isExpectedRow).map(row => toSiteKey(row.유치원명!, row.주소!)),
      );
      return kindergartens
        .filter(({name, address}) => keys.has(toSiteKey(name, address)))
        .map(({id}) => id);
    }

    test('on every record', () => {
      const parameters = searchParametersSchema.parse({...densestSearch, ...filters});
      const matches = kindergartens.filter(record => matchesFilters(record, parameters));
      expect(matches.map(({id}) => id)).toEqual(listExpectedIds());
    });

    test('through the API in the densest 5 km', async () => {
      const expectedIds = new Set(listExpectedIds());
      const unfiltered = await searchKindergartens(densestSearch);
      const filtered = await searchKindergartens({...densestSearch, ...filters});
      expect(filtered.map(({id}) => id)).toEqual(
        unfiltered.map(({id}) => id).filter(id => expectedIds.has(id)),
      );
    });
  });
});
