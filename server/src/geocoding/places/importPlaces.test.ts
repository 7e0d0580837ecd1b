import {range} from 'es-toolkit';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {createTestDatabase, type TestDatabase} from '../../../../test/support/database';
import {clearGeocodingData, findLabels} from '../../../../test/support/geocoding';
import {buildTable} from '../../tabular/table';
import {findSuggestions} from '../search/findSuggestions';
import {importPlaces} from './importPlaces';

const HEADER = ['name', 'lat', 'lng', 'address'];

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(() => clearGeocodingData(database));
afterAll(() => database.drop());

function importRows(rows: unknown[][], options = {}) {
  return importPlaces(database, [buildTable('places.csv', rows)], options);
}

describe('importPlaces', () => {
  it.each([
    {
      header: ['역사명', '역위도', '역경도', '역사도로명주소'],
      row: ['새싹', 37.5, 127.03, '서울특별시 강남구 새싹로 지하 1(역삼동)'],
      label: '새싹역 (서울 강남구)',
    },
    {
      header: ['학교명', '소재지지번주소', '소재지도로명주소', '위도', '경도'],
      row: ['새싹초등학교', '인천광역시 서구 청라동 1', '인천광역시 서구 새싹로 1', 37.53, 126.65],
      label: '새싹초등학교 (인천 서해구 청라동)',
    },
    {
      header: ['k-아파트명', 'kapt도로명주소', '주소(시군구)', '주소(읍면동)', '좌표X', '좌표Y'],
      row: ['새싹마을', '', '동작구', '흑석동', 126.96, 37.5],
      label: '새싹마을 (서울 동작구 흑석동)',
    },
    {
      header: ['Name', 'Latitude', 'Longitude'],
      row: ['경기도 부천시원미구 새싹1동', '37,49', '126,78'],
      label: '경기 부천시 원미구 새싹1동',
    },
  ])('reads the list that holds $label', async ({header, row, label}) => {
    await importRows([header, row]);

    expect(await findLabels(database, '새싹')).toEqual([label]);
  });

  it('stores a station once though each of its lines lists it', async () => {
    const report = await importRows([
      ['역사명', '위도', '경도'],
      ['새싹', 37.5, 127],
      ['새싹역', 37.501, 127],
    ]);

    expect(report).toEqual({importedCount: 1, totalCount: 1, skipped: []});
  });

  it.each([
    ['the district of a place next to it', [35.871, 128.6, ''], '새싹공원 (대구 북구)'],
    ['only the province of a farther place', [35.89, 128.6, ''], '새싹공원 (대구)'],
    [
      'its own ambiguous district in the nearest province',
      [35.871, 128.6, '중구 새싹로 1'],
      '새싹공원 (대구 중구)',
    ],
    ['no region when no known place is near', [37.5, 127, ''], '새싹공원'],
  ])('gives a place without a region %s', async (_, cells, label) => {
    await importRows([HEADER, ['한빛도서관', 35.87, 128.6, '대구 북구'], ['새싹공원', ...cells]]);

    expect(await findLabels(database, '새싹')).toEqual([label]);
  });

  it('moves a place that a later list repeats', async () => {
    await importRows([HEADER, ['새싹공원', 37.5, 127]]);

    await importRows([HEADER, ['새싹공원', 37.6, 127]]);

    expect(await findSuggestions(database, '새싹')).toEqual([
      {label: '새싹공원', lat: 37.6, lng: 127},
    ]);
  });

  it.each([
    [false, ['새싹공원']],
    [true, []],
  ])('with replace %s leaves %j of an earlier list', async (replace, expectedLabels) => {
    await importRows([HEADER, ['새싹공원', 37.5, 127]]);

    await importRows([HEADER, ['한빛공원', 37.6, 127]], {replace});

    expect(await findLabels(database, '새싹')).toEqual(expectedLabels);
  });

  it.each([
    ['Missing or invalid name', ['', 37.5, 127]],
    ['Missing or invalid coordinates', ['한빛공원', '37.5.1', 127]],
    ['Latitude and longitude outside Korea', ['한빛공원', 127, 37.5]],
    ['Coordinates far from the district', ['한빛공원', 35.16, 129.06, '서울 중구']],
    [
      'Same name and area as an earlier row, but other coordinates',
      ['공원0', 37.55, 126.98, '서울 중구'],
    ],
  ])('skips a row and reports: %s', async (reason, row) => {
    const validRows = range(3).map(index => [`공원${index}`, 37.56, 126.98, '서울 중구']);

    const report = await importRows([HEADER, ...validRows, row]);

    expect(report.skipped).toEqual([
      {reason, subject: expect.stringContaining('places.csv row 5')},
    ]);
  });

  it('keeps the earlier places when no row of a replacement is usable', async () => {
    await importRows([HEADER, ['새싹공원', 37.5, 127]]);

    await expect(importRows([HEADER, ['한빛공원', 127, 37.5]], {replace: true})).rejects.toThrow(
      'outside Korea',
    );
    expect(await findLabels(database, '새싹')).toEqual(['새싹공원']);
  });
});
