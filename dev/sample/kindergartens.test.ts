import {expect, test} from 'vitest';

import {computeDistanceM} from '@naranhi/core/rules/distance';

import {generateKindergartens} from './kindergartens';
import {CITY_HALL} from './sites';

const kindergartens = generateKindergartens(3000);

test('generates the same kindergartens whatever the count', () => {
  expect(generateKindergartens(50)).toEqual(kindergartens.slice(0, 50));
});

test('gives no two kindergartens of a district the same name', () => {
  expect(new Set(kindergartens.map(({town, name}) => town.region + name)).size).toBe(3000);
});

test('uses only unassigned phone exchanges', () => {
  expect(kindergartens.filter(({phone}) => !/^0\d+-0\d\d-\d{4}$/.test(phone))).toEqual([]);
});

test('puts a 20-character name within 1 km of Seoul City Hall', () => {
  const nearby = kindergartens.filter(site => computeDistanceM(CITY_HALL, site) < 1000);

  expect(nearby.map(({name}) => name.length)).toContain(20);
});
