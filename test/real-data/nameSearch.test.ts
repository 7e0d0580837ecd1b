import {afterAll, beforeAll, expect, it} from 'vitest';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {buildNameIndex, findByName, type NameIndex} from '../../server/src/catalogue/nameSearch';
import {createTestDatabase, type TestDatabase} from '../support/database';
import {importNationwideTerm} from '../support/realCatalogue';

let database: TestDatabase;
let kindergartens: Kindergarten[];
let nameIndex: NameIndex;

beforeAll(async () => {
  database = await createTestDatabase();
  kindergartens = await importNationwideTerm(database);
  nameIndex = buildNameIndex(kindergartens);
});
afterAll(() => database.drop());

function listFailedQueries(targets: Kindergarten[], buildQuery: (target: Kindergarten) => string) {
  return targets
    .filter((_, index) => index % 5 === 0)
    .filter(target => !findByName(nameIndex, buildQuery(target)).some(({id}) => id === target.id))
    .map(buildQuery);
}

it('lists all 21 kindergartens named 예일유치원 first', () => {
  const names = findByName(nameIndex, '예일').map(({name}) => name);
  expect(names.slice(0, 21)).toEqual(Array(21).fill('예일유치원'));
});

it('finds every fifth kindergarten by its district and name', () => {
  expect(kindergartens).toHaveLength(7440);
  expect(listFailedQueries(kindergartens, ({district, name}) => `${district} ${name}`)).toEqual([]);
});

it('finds every fifth school annex by its short form and district', () => {
  const annexes = kindergartens.filter(({name}) => name.endsWith('초등학교병설유치원'));
  const failedQueries = listFailedQueries(
    annexes,
    ({district, name}) => `${name.replace('초등학교병설유치원', '초 병설')} ${district}`,
  );
  expect(annexes.length).toBeGreaterThan(3000);
  expect(failedQueries).toEqual([]);
});
