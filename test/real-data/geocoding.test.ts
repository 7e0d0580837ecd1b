import {randomInt} from 'node:crypto';
import fs from 'node:fs/promises';

import iconv from 'iconv-lite';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {computeDistanceM, type Coordinates} from '@naranhi/core/rules/distance';

import {createRandom} from '../../dev/sample/random';
import {isInKorea} from '../../server/src/catalogue/coordinateChecks';
import {importAddresses} from '../../server/src/geocoding/addresses/importAddresses';
import {EPSG_5179} from '../../server/src/geocoding/addresses/parseAddressLine';
import {importPlaces} from '../../server/src/geocoding/places/importPlaces';
import {findSuggestions} from '../../server/src/geocoding/search/findSuggestions';
import {PROVINCES} from '../../server/src/regions/provinces';
import {listProvinceSpellings} from '../../server/src/regions/regions';
import {readTables} from '../../server/src/tabular/readTables';
import {createTestDatabase, type TestDatabase} from '../support/database';
import {getRealDataPath} from '../support/realData';

const ADDRESS_FILE = 'addresses/entrc_mod.txt';
const NEIGHBOURHOOD_FILE = 'hjd_points_2026-02.csv';
// A true rate one point above its threshold is then over four standard errors above it.
const DRAW_COUNT = 8000;
const SEED = Number(process.env.SEED ?? randomInt(2 ** 31));

const PLACE_LISTS = [
  {file: 'schools_2025-03.cp949.csv', headers: ['학교명', '위도', '경도']},
  {file: 'stations_2026-06-30.xlsx', headers: ['역사명', '역위도', '역경도']},
  {file: 'apartments_seoul_2024-07.csv', headers: ['k-아파트명', '좌표Y', '좌표X']},
];

interface Entrance extends Coordinates {
  province: string;
  district: string;
  neighbourhood: string;
  road: string;
  number: string;
  buildingName: string;
}

interface Case extends Coordinates {
  query: string;
}

const random = createRandom(SEED);
let database: TestDatabase;

beforeAll(async () => {
  console.log(`Repeat this draw with SEED=${SEED}`);
  database = await createTestDatabase();
  await importAddresses(database, getRealDataPath(ADDRESS_FILE));
  for (const file of [NEIGHBOURHOOD_FILE, ...PLACE_LISTS.map(list => list.file)]) {
    await importPlaces(database, await readTables(getRealDataPath(`places/${file}`)));
  }
});

afterAll(() => database.drop());

describe('address search on official data', () => {
  it('ranks at least 98% of untidy road addresses first, within 100 m', async () => {
    const entrances = await readLiveEntrances();
    const cases = drawItems(entrances).map(entrance => ({
      ...entrance,
      query: drawSpelling(entrance),
    }));

    const hitRate = await measureHitRate(ADDRESS_FILE, cases, {maxRank: 1, maxDistanceM: 100});

    expect(hitRate).toBeGreaterThanOrEqual(0.98);
  });

  // The platforms of one interchange are up to 500 m apart.
  it.each(PLACE_LISTS)(
    'ranks at least 95% of the names in $file in the top 3',
    async ({file, headers}) => {
      const cases = drawItems(await readPlaceCases(file, headers));

      const hitRate = await measureHitRate(file, cases, {maxRank: 3, maxDistanceM: 500});

      expect(hitRate).toBeGreaterThanOrEqual(0.95);
    },
  );
});

function drawItems<T>(items: T[]): T[] {
  return Array.from({length: DRAW_COUNT}, () => random.drawItem(items));
}

async function readLiveEntrances(): Promise<Entrance[]> {
  const text = iconv.decode(await fs.readFile(getRealDataPath(ADDRESS_FILE)), 'cp949');
  return text
    .split('\r\n')
    .map(line => line.split('|'))
    .filter(cells => cells[16] && cells[18] !== '63')
    .map(cells => {
      const {x: lng, y: lat} = EPSG_5179.inverse({x: Number(cells[16]), y: Number(cells[17])});
      return {
        province: cells[3]!,
        district: cells[4]!,
        neighbourhood: cells[5]!,
        road: cells[7]!,
        number: cells[10] === '0' ? cells[9]! : `${cells[9]}-${cells[10]}`,
        buildingName: cells[11]!,
        lat,
        lng,
      };
    });
}

async function readPlaceCases(file: string, headers: string[]): Promise<Case[]> {
  const [table] = await readTables(getRealDataPath(`places/${file}`));
  const [headerRow, ...rows] = table!.rows;
  return rows
    .map(row => headers.map(header => row[headerRow!.indexOf(header)] ?? ''))
    .map(([name, lat, lng]) => ({query: name!, lat: Number(lat), lng: Number(lng)}))
    .filter(isInKorea);
}

/** Draws the region, the spacing, the ending and the Unicode form independently. */
function drawSpelling(entrance: Entrance): string {
  const {district, neighbourhood, road, number, buildingName} = entrance;
  const provinceSpellings = PROVINCES.map(listProvinceSpellings).find(spellings =>
    spellings.includes(entrance.province),
  )!;
  const regionWords = [
    district && random.drawBoolean(0.4) ? '' : random.drawItem(provinceSpellings),
    random.drawItem([
      district,
      district.split(' ').at(-1),
      district.replace(/(?<=\S\S)[시군구]$/, ''),
    ]),
    random.drawItem(['', neighbourhood]),
  ];
  const spacedRoad = random.drawItem([
    road,
    road.replace(/로(?=\d)/, '로 '),
    road.replace(/(\d+)/g, ' $1 '),
  ]);
  const ending = random.drawItem([
    '',
    '',
    '번지',
    ' 303동 3601호',
    ', 1층 101호',
    ` (${neighbourhood})`,
    `(${neighbourhood}, ${buildingName})`,
    ` ${buildingName}`,
  ]);
  const words = [...regionWords, spacedRoad, number].filter(Boolean);
  const text = words.join(random.drawItem([' ', ' ', '', '  '])) + ending;
  return text.normalize(random.drawItem(['NFC', 'NFD']));
}

async function measureHitRate(
  title: string,
  cases: Case[],
  {maxRank, maxDistanceM}: {maxRank: number; maxDistanceM: number},
): Promise<number> {
  const missedQueries: string[] = [];
  for (const expected of cases) {
    const suggestions = (await findSuggestions(database, expected.query)).slice(0, maxRank);
    if (!suggestions.some(suggestion => computeDistanceM(suggestion, expected) <= maxDistanceM)) {
      missedQueries.push(expected.query.normalize('NFC'));
    }
  }
  const hitRate = 1 - missedQueries.length / cases.length;
  const examples = [...new Set(missedQueries)].slice(0, 10).join(' | ');
  console.log(`${title}: ${(hitRate * 100).toFixed(2)}%. Missed: ${examples}`);
  return hitRate;
}
