import {afterAll, beforeAll, expect, test} from 'vitest';

import {buildEntranceLine} from '../../../test/support/addresses';
import {publishKindergartens, TEST_TIME} from '../../../test/support/api';
import {runDataCommand} from '../../../test/support/commands';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {loadKindergartens} from '../../../test/support/disclosure';
import {writeAddressFile} from '../../../test/support/geocoding';
import {buildKindergarten} from '../../../test/support/kindergartens';
import {placeKindergartens, placeUnplacedKindergartens} from './placement';

const KNOWN_ADDRESS = '서울특별시 중구 세종대로 110';
const KNOWN_COORDINATES = {lat: expect.closeTo(37.566), lng: expect.closeTo(126.978)};
const NO_COORDINATES = {lat: null, lng: null};

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

async function importKnownAddress() {
  const filePath = await writeAddressFile([buildEntranceLine({road: '세종대로', number: '110'})]);
  await runDataCommand(['import-addresses', filePath], {environment: {DATABASE_URL: database.url}});
}

test('rounds coordinates to seven decimals', async () => {
  const record = buildKindergarten({lat: 37.560123412, lng: 126.990123489});
  expect(await placeKindergartens(database.queries, [record], [])).toMatchObject({
    kindergartens: [{lat: 37.5601234, lng: 126.9901235}],
    warnings: [],
  });
});

test('clears and reports the Seoul coordinates of a Busan address', async () => {
  const address = '부산광역시 중구 대청로 1';
  const record = buildKindergarten({id: 'K2', address, regionCode: '26', district: '부산 중구'});
  expect(await placeKindergartens(database.queries, [record], [buildKindergarten()])).toMatchObject(
    {
      kindergartens: [NO_COORDINATES],
      warnings: [
        {
          reason: 'Coordinates in another province, left out of radius search',
          subject: `${record.name}, ${address}`,
        },
      ],
    },
  );
});

test('replaces wrong coordinates with those of the exact address', async () => {
  await importKnownAddress();
  const record = buildKindergarten({address: KNOWN_ADDRESS, lat: 0, lng: 0});
  expect(await placeKindergartens(database.queries, [record], [])).toMatchObject({
    kindergartens: [KNOWN_COORDINATES],
    warnings: [{reason: 'Coordinates outside Korea, placed by address'}],
  });
});

test('places only the published records that have no coordinates and a known address', async () => {
  await importKnownAddress();
  await publishKindergartens(database, [
    buildKindergarten({id: 'K1', address: KNOWN_ADDRESS, ...NO_COORDINATES}),
    buildKindergarten({id: 'K2', address: KNOWN_ADDRESS, lat: 37.5, lng: 127}),
    buildKindergarten({id: 'K3', address: `${KNOWN_ADDRESS}-1`, ...NO_COORDINATES}),
  ]);
  expect(await placeUnplacedKindergartens(database, () => TEST_TIME)).toBe(1);
  expect(await loadKindergartens(database)).toMatchObject([
    KNOWN_COORDINATES,
    {lat: 37.5, lng: 127},
    NO_COORDINATES,
  ]);
});
