import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {range} from 'es-toolkit';
import fc from 'fast-check';
import type {FastifyInstance} from 'fastify';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {buildEntranceLine, buildLotLine, encodeAddressLines} from '../../../test/support/addresses';
import {buildTestApp} from '../../../test/support/api';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {findLabels} from '../../../test/support/geocoding';
import {buildTable} from '../tabular/table';
import {importAddresses} from './addresses/importAddresses';
import {importPlaces} from './places/importPlaces';

const MOKPO = {
  province: '전라남도',
  district: '목포시',
  neighbourhood: '상동',
  roadCode: '461102000001',
  x: '901000',
  y: '1646000',
};
const JEJU = {
  province: '제주특별자치도',
  district: '제주시',
  neighbourhood: '애월읍',
  roadCode: '501102000001',
  road: '1100로',
  x: '900000',
  y: '1490000',
};

const ADDRESS_LINES = [
  buildEntranceLine({buildingName: '서울특별시청'}),
  buildEntranceLine({number: '101', isUnderground: true}),
  buildEntranceLine({...MOKPO, road: '장안로', number: '10'}),
  buildEntranceLine({...MOKPO, road: '장안로10번길', number: '9-61'}),
  buildEntranceLine({...MOKPO, road: '3.1만세로', number: '5'}),
  buildEntranceLine(JEJU),
  buildLotLine({lotNumber: '31'}),
  buildLotLine({...MOKPO, number: '10', lotNumber: '839-5'}),
  buildLotLine({...JEJU, village: '광령리', lotNumber: '51', isForest: true}),
];
const STATIONS = [
  ['역사명', '영문역사명', '주소', '위도', '경도'],
  ['청라언덕', '', '대구 중구', 35.865, 128.582],
  ['강남', 'Gangnam', '서울 강남구', 37.4979, 127.0276],
  ['숙대입구(갈월)', "Sookmyung Women's Univ.", '서울 용산구', 37.5448, 126.9721],
];
const APARTMENTS = [
  ['아파트명', '주소', '위도', '경도'],
  ['은마', '서울 강남구 대치동', 37.4975, 127.0653],
  ['청라', '서울 양천구 신정동', 37.52, 126.85],
  ['목동7단지', '서울 양천구 목동', 37.529, 126.867],
  ['목동한빛', '서울 양천구 목동', 37.535, 126.87],
  ['반포자이', '서울 서초구 반포동', 37.5075, 127.0132],
  ['래미안새싹3차아파트', '서울 서초구 반포동', 37.502, 126.998],
  ['e-편한세상 새싹', '서울 마포구 공덕동', 37.55, 126.96],
  ['새싹 SK VIEW', '서울 마포구 아현동', 37.556, 126.953],
  ['현대', '부산 동래구 사직동', 35.2, 129.06],
  ...range(1, 40).map(index => ['현대', `서울 송파구 잠실${index}동`, 37.3 + index / 100, 127.1]),
];
const OTHER_PLACES = [
  ['name', 'address', 'lat', 'lng'],
  ['서울새롬초등학교', '서울 노원구', 37.65, 127.07],
  ['한빛여자고등학교', '서울 노원구', 37.66, 127.07],
  ['경기 광주시 경안동', '', 37.41, 127.26],
  ['울산 북구 정자동', '', 35.62, 129.44],
  ['경기 성남시 분당구 정자동', '', 37.36, 127.11],
  ['광주광역시 서구 치평동', '', 35.15, 126.85],
  ['인천 서구 청라1동', '', 37.53, 126.65],
  ['서울특별시 종로구 창신제1동', '', 37.572, 127.015],
];

const CITY_HALL_LABEL = '서울 중구 세종대로 110 (태평로1가, 서울특별시청)';

let database: TestDatabase;
let app: FastifyInstance;

// Under the C locale, PostgreSQL treats no Hangul character as a letter.
beforeAll(async () => {
  database = await createTestDatabase({locale: 'C'});
  const inputDirectory = await fs.mkdtemp(path.join(tmpdir(), 'naranhi-'));
  await fs.writeFile(path.join(inputDirectory, 'entrc_all.txt'), encodeAddressLines(ADDRESS_LINES));
  await importAddresses(database, inputDirectory);
  await fs.rm(inputDirectory, {recursive: true});
  for (const rows of [STATIONS, APARTMENTS, OTHER_PLACES]) {
    await importPlaces(database, [buildTable('places.csv', rows)]);
  }
  app = buildTestApp(database);
});

afterAll(async () => {
  await app.close();
  await database.drop();
});

describe('the first suggestion', () => {
  describe.each(
    Object.entries({
      [CITY_HALL_LABEL]: [
        '세종대로 110',
        '서울시중구세종대로110',
        '중구 태평로1가 세종대로 110번지',
        '세종대로 110 303동 3601호',
        '(04524) 서울특별시 중구 세종대로 110, 1층 (태평로1가)',
        '세종대로 110'.normalize('NFD'),
        '세종대로 １１０',
        '세종대로 110번지 101호',
        '서울 중구 명동 세종대로 110',
        '경기도 세종대로 110',
      ],
      '서울 중구 세종대로 지하 101 (태평로1가)': ['세종대로 지하101', '세종대로 101'],
      '전남광주 목포시 장안로 10 (상동)': [
        '전라남도 목포시 장안로 10',
        '전남광주통합특별시 목포 장안로10',
      ],
      '전남광주 목포시 장안로10번길 9-61 (상동)': ['장안로 10번길9-61', '장안로 10 번길 9 – 61'],
      '전남광주 목포시 3.1만세로 5 (상동)': ['3·1만세로 5', '상동 3.1만세로 5'],
      '제주 제주시 애월읍 1100로 110': ['제주도 애월읍 1100로 110'],
      '서울 중구 태평로1가 31 (서울특별시청)': ['태평로1가 31'],
      '전남광주 목포시 상동 839-5': [
        '상동 839-5번지',
        '상동 839의5',
        '상동 839-5번지 101호',
        '목포 상동 839번지 5호',
      ],
      '제주 제주시 애월읍 광령리 산 51': ['광령리 산 51', '애월읍 광령1리산51번지'],
      '서울 중구 세종대로': ['세종대', '세종대로 999', '중구 세종대로 110-7'],
      '전남광주 목포시 장안로10번길': ['장안로 10번길', '장안로 10번길 999'],
      '서울 강남구': [
        '강ㄴ',
        '강나',
        '강ㄴㆍ',
        'ㄱㄴㄱ',
        '서울특별시 강남구',
        'gangnam',
        'Gangnam-gu, Seoul',
      ],
      전남광주통합특별시: ['광주', '전라남도'],
      '전남광주 목포시': ['전라남도 목포시', 'Mokpo'],
      '서울 종로구 창신제1동': ['창신1동', '창신동', 'changsin'],
      '강남역 (서울 강남구)': ['강남역', '강남역 3번 출구', 'Gangnam Station'],
      '숙대입구역 (서울 용산구)': ['숙대입구', '갈월역', '숙대입구(갈월)', 'sookmyung'],
      '은마 (서울 강남구 대치동)': [
        '은마아파트',
        '은마앞',
        '은마APT',
        '대치동 은마',
        '강남 은마아파트31동601호',
      ],
      '반포자이 (서울 서초구 반포동)': [
        '자이',
        '자이 반포',
        '반포 XI',
        '반포동 자이',
        '반포자이 101동',
      ],
      '래미안새싹3차아파트 (서울 서초구 반포동)': ['램', 'ㄹㅁㅇ', '레미안 새싹 3단지'],
      'e-편한세상 새싹 (서울 마포구 공덕동)': ['이편한세상', 'E편'],
      '새싹 SK VIEW (서울 마포구 아현동)': ['새싹에스케이뷰', 'sk뷰'],
      '현대 (부산 동래구 사직동)': ['부산 현대', '동래구 현대아파트', '사직동 현대'],
      '서울새롬초등학교 (서울 노원구)': ['새롬초', '새롬초등', '새롬초교'],
      '목동7단지 (서울 양천구 목동)': ['목동 7단지'],
      '청라 (서울 양천구 신정동)': ['청라아파트'],
      '경기 성남시 분당구 정자동': ['정자동'],
      '인천 서해구 청라1동': ['청라', '청라국제도시', '청라2신도시', '청라지구'],
      '한빛여자고등학교 (서울 노원구)': ['한빛여고'],
      '서울특별시청 (서울 중구 태평로1가)': ['서울특별시청'],
    }),
  )('is %s', (expectedLabel, queries) => {
    it.each(queries)('for %s', async query => {
      expect((await findLabels(database, query))[0]).toBe(expectedLabel);
    });
  });
});

describe('suggestions', () => {
  it('number at most ten', async () => {
    expect(await findLabels(database, '현대')).toHaveLength(10);
  });

  it('name a district once, though several sources know it', async () => {
    expect(await findLabels(database, '서울특별')).toEqual([
      '서울특별시',
      '서울특별시청 (서울 중구 태평로1가)',
    ]);
  });

  it('include a road while the digits in its name are followed by an unfinished syllable', async () => {
    expect(await findLabels(database, '장안로 10버')).toContain('전남광주 목포시 장안로10번길');
  });

  it('omit a road whose name only ends the typed name', async () => {
    expect(await findLabels(database, '남장안로 10')).toEqual([]);
  });

  it('omit a forest lot unless 산 is typed', async () => {
    expect(await findLabels(database, '광령리 51')).toEqual(['제주 제주시 애월읍 광령리']);
  });

  it('are distinct for arbitrary text', async () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        '서울',
        '중구',
        '현대',
        '세종대로',
        '110',
        '동',
        '산',
        '-',
        ' ',
        '(',
        '\0',
        '\ud800',
        'ㆍ',
        '𠀀',
      ),
      fc.string({unit: 'binary', maxLength: 5}),
    );
    const property = fc.asyncProperty(fc.array(fragment, {maxLength: 8}), async fragments => {
      const labels = await findLabels(database, fragments.join(''));
      expect(labels).toEqual([...new Set(labels)]);
    });
    await fc.assert(property, {seed: 1, numRuns: 500});
  });
});

describe('GET /geocode', () => {
  it('returns labels with WGS 84 coordinates', async () => {
    const response = await app.inject({url: '/geocode', query: {q: '세종대로 110'}});

    expect(response.json()).toEqual({
      suggestions: [
        {label: CITY_HALL_LABEL, lat: expect.closeTo(37.5665, 4), lng: expect.closeTo(126.978, 4)},
      ],
    });
  });

  it.each(['', '   ', '가'.repeat(101)])('rejects empty or overlong text (%#)', async q => {
    const response = await app.inject({url: '/geocode', query: {q}});

    expect(response.statusCode).toBe(400);
  });

  it.each(['%', '_', '\\', '\0', "'; drop table place; --", '__proto__', '로1'.repeat(50)])(
    'finds nothing for %j',
    async q => {
      const response = await app.inject({url: '/geocode', query: {q}});

      expect(response.json()).toEqual({suggestions: []});
    },
  );
});
