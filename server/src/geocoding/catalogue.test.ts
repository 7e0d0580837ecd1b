import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {buildEntranceLine} from '../../../test/support/addresses';
import {publishKindergartens} from '../../../test/support/api';
import {runDataCommand} from '../../../test/support/commands';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {clearGeocodingData, findLabels, writeAddressFile} from '../../../test/support/geocoding';
import {buildKindergarten} from '../../../test/support/kindergartens';
import {loadActiveRelease, rollBackRelease} from '../catalogue/releases';
import {importAddresses} from './addresses/importAddresses';
import {locateAddresses} from './locateAddresses';
import {findSuggestions} from './search/findSuggestions';

const CITY_HALL_COORDINATES = {lat: expect.closeTo(37.5665, 4), lng: expect.closeTo(126.978, 4)};

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(() => clearGeocodingData(database));
afterAll(() => database.drop());

function publishAddress(address: string): Promise<void> {
  return publishKindergartens(database, [buildKindergarten({address})]);
}

describe('places from the catalogue', () => {
  it.each([
    ['중구', '서울 중구'],
    ['소공동', '서울 중구 소공동'],
    ['새싹로5길 12', '서울 중구 새싹로5길'],
  ])('answer %s before any address import', async (query, label) => {
    await publishAddress('서울특별시 중구 새싹로 5길 12, 관리동 (소공동)');

    expect(await findLabels(database, query)).toEqual([label]);
  });

  it('locate a district even when another source has more points in it', async () => {
    const coordinates = {lat: 37.555, lng: 127.01};
    await publishKindergartens(database, [buildKindergarten(coordinates)]);
    const lines = ['1', '2'].map(number => buildEntranceLine({number}));
    await importAddresses(database, await writeAddressFile(lines));

    expect(await findSuggestions(database, '중구')).toEqual([{label: '서울 중구', ...coordinates}]);
  });

  it('follow a new release', async () => {
    await publishAddress('서울 중구 새싹로 1');

    await publishAddress('서울 중구 새싹길 1');

    expect(await findLabels(database, '새싹')).toEqual(['서울 중구 새싹길']);
  });

  it('follow a rollback', async () => {
    await publishAddress('서울 중구 새싹로 1');
    await publishAddress('서울 중구 새싹길 1');

    await rollBackRelease(database);

    expect(await findLabels(database, '새싹')).toEqual(['서울 중구 새싹로']);
  });

  it('are found under the successor of their divided district', async () => {
    await publishAddress('경기도 화성시 새싹로 1');

    expect(await findLabels(database, '동탄구새싹로')).toEqual(['경기 화성시 새싹로']);
  });
});

describe('locateAddresses', () => {
  beforeEach(async () => {
    const lines = [
      buildEntranceLine(),
      buildEntranceLine({number: '101', isUnderground: true}),
      buildEntranceLine({number: '7'}),
      buildEntranceLine({number: '7', neighbourhood: '소공동'}),
    ];
    await importAddresses(database, await writeAddressFile(lines));
  });

  it('locates an exact address', async () => {
    const address = '서울시 중구 세종대로110, 2층';

    expect(await locateAddresses(database.queries, [address])).toEqual(
      new Map([[address, CITY_HALL_COORDINATES]]),
    );
  });

  it.each([
    ['another number', '서울 중구 세종대로 110-1'],
    ['another district', '서울 종로구 세종대로 110'],
    ['a longer road name', '서울 중구 소공세종대로 7'],
    ['no region', '세종대로 110'],
    ['only an underground match', '서울 중구 세종대로 101'],
    ['two matches', '서울 중구 세종대로 7'],
  ])('does not locate an address with %s', async (_, address) => {
    expect(await locateAddresses(database.queries, [address])).toEqual(new Map());
  });
});

describe('import-addresses', () => {
  it('places a kindergarten that has no coordinates', async () => {
    await publishKindergartens(database, [
      buildKindergarten({address: '서울특별시 중구 세종대로 110', lat: null, lng: null}),
    ]);
    const filePath = await writeAddressFile([buildEntranceLine()]);

    const {stdout} = await runDataCommand(['import-addresses', filePath], {
      environment: {DATABASE_URL: database.url},
    });

    expect(stdout).toContain('Kindergartens placed by address: 1');
    expect((await loadActiveRelease(database.queries))?.kindergartens).toMatchObject([
      CITY_HALL_COORDINATES,
    ]);
  });
});
