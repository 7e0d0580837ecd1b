import type {FastifyInstance} from 'fastify';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {nearestResponseSchema, searchResponseSchema} from '@naranhi/core/api/search';
import {convertToDegrees} from '@naranhi/core/rules/distance';

import {buildTestApp, publishKindergartens} from '../../../test/support/api';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {buildEnrolment, buildKindergarten} from '../../../test/support/kindergartens';

const CENTRE = 'lat=37&lng=127';

function locateNorth(distanceM: number) {
  return {lat: 37 + convertToDegrees(distanceM, 37).lat, lng: 127};
}

const KINDERGARTENS = [
  buildKindergarten({id: 'K1', ...locateNorth(900), name: '"따옴표\\"유치원', closeTime: '19:00'}),
  buildKindergarten({
    id: 'K2',
    ...locateNorth(300),
    name: '서울달빛초등학교병설유치원',
    type: 'public',
    hasBus: false,
    afterSchool: false,
    mealType: 'contracted',
    largeIndoorPlayground: true,
    enrolment: buildEnrolment({5: [20, 20], special: [4, 2]}),
  }),
  buildKindergarten({id: 'K3', ...locateNorth(1500), type: 'home', dataTerm: '2026-2'}),
  buildKindergarten({id: 'K4', ...locateNorth(4000), sectionTerms: {rooms: '2025-1'}}),
  buildKindergarten({id: 'K5', lat: null, lng: null, name: '섬마을유치원'}),
];

let database: TestDatabase;
let app: FastifyInstance;

beforeAll(async () => {
  database = await createTestDatabase();
  await publishKindergartens(database, KINDERGARTENS);
  app = buildTestApp(database);
});

afterAll(async () => {
  await app.close();
  await database.drop();
});

async function getJson(url: string) {
  return (await app.inject(url)).json();
}

async function getIds(url: string) {
  return (await getJson(url)).kindergartens.map(({id}: {id: string}) => id);
}

describe('GET /kindergartens', () => {
  it('lists matches by distance with the newest term loaded', async () => {
    expect(await getJson(`/kindergartens?${CENTRE}&radiusKm=1`)).toMatchObject({
      effectiveRadiusKm: 1,
      dataTerm: '2026-2',
      kindergartens: [
        {id: 'K2', distanceM: 300, openPlaces: 0, dataTerm: '2026-1'},
        {id: 'K1', distanceM: 900, openPlaces: 6, areaPerChildM2: 2, childrenPerTeacher: 12},
      ],
    });
  });

  it.each(['radiusKm=5', 'age=4', 'openUntil=24:00'])(
    'has exactly the fields of its schema with %s',
    async query => {
      const body = await getJson(`/kindergartens?${CENTRE}&${query}`);
      expect(searchResponseSchema.parse(body)).toEqual(body);
    },
  );

  it.each([
    ['types=public', 'K2'],
    ['bus=true', 'K1'],
    ['meal=contracted', 'K2'],
    ['afterSchool=true', 'K1'],
    ['hasVacancy=true', 'K1'],
    ['largePlayground=true', 'K2'],
    ['specialClass=true', 'K2'],
    ['openUntil=19:00', 'K1'],
    ['age=3', 'K1'],
  ])('applies %s', async (filter, expectedId) => {
    expect(await getIds(`/kindergartens?${CENTRE}&${filter}`)).toEqual([expectedId]);
  });

  it('adds the places for the requested age', async () => {
    const {kindergartens} = await getJson(`/kindergartens?${CENTRE}&age=3`);
    expect(kindergartens[0].agePlaces).toMatchObject({openPlaces: 3, classQuota: 18});
  });

  it('widens the radius when the filters leave nothing', async () => {
    expect(await getJson(`/kindergartens?${CENTRE}&types=home`)).toMatchObject({
      effectiveRadiusKm: 2,
      kindergartens: [{id: 'K3'}],
    });
  });

  it('is empty at 5 km for a remote centre', async () => {
    expect(await getJson('/kindergartens?lat=35&lng=127')).toMatchObject({
      effectiveRadiusKm: 5,
      kindergartens: [],
    });
  });
});

describe('GET /kindergartens/nearest', () => {
  it('lists the three nearest at any distance', async () => {
    expect(await getIds('/kindergartens/nearest?lat=35&lng=127')).toEqual(['K2', 'K1', 'K3']);
  });

  it('applies the filters', async () => {
    expect(await getIds('/kindergartens/nearest?lat=35&lng=127&types=private')).toEqual([
      'K1',
      'K4',
    ]);
  });

  it('has exactly the fields of its schema', async () => {
    const body = await getJson(`/kindergartens/nearest?${CENTRE}&age=5`);
    expect(nearestResponseSchema.parse(body)).toEqual(body);
  });
});

describe('GET /kindergartens/by-name', () => {
  it('returns the id, name, type and district', async () => {
    expect(await getJson('/kindergartens/by-name?q=달빛초+병설')).toEqual({
      kindergartens: [
        {id: 'K2', name: '서울달빛초등학교병설유치원', type: 'public', district: '서울 중구'},
      ],
    });
  });

  it('finds a kindergarten without coordinates', async () => {
    expect(await getIds('/kindergartens/by-name?q=섬마을')).toEqual(['K5']);
  });
});

describe('GET /kindergartens/:id', () => {
  it('returns the record with its derived fields', async () => {
    expect(await getJson('/kindergartens/K1')).toEqual({
      ...KINDERGARTENS[0],
      openPlaces: 6,
      districtMedians: {areaPerChildM2: 2, childrenPerTeacher: 12},
    });
  });

  it.each(['K999', 'constructor'])('answers kindergarten_not_found for %s', async id => {
    const response = await app.inject(`/kindergartens/${id}`);
    expect([response.statusCode, response.json().code]).toEqual([404, 'kindergarten_not_found']);
  });
});

describe('GET /data-terms', () => {
  it('spans the terms of all records and sections', async () => {
    expect(await getJson('/data-terms')).toEqual({oldest: '2025-1', newest: '2026-2'});
  });
});
