import {range} from 'es-toolkit';

import type {SampleRow} from './datasetRows';
import {createNameRegistry, drawNameStem} from './names';
import {createRandom} from './random';
import {CITY_HALL, drawSite} from './sites';
import {TOWNS} from './towns';

const SEED = 2;
/** Keeps these phone numbers apart from the kindergartens'. */
const FIRST_SERIAL = 500_000;
const CITY_HALL_DISTANCES_M = [470, 790];
const TENURE_BANDS = [
  '1년미만',
  '1년이상~2년미만',
  '2년이상~4년미만',
  '4년이상~6년미만',
  '6년이상',
];

/** Returns fictional home-based centres with the headers of Seoul's childcare file. */
export function generateChildcareRows(count: number, asOf: string): SampleRow[] {
  const random = createRandom(SEED);
  const registerName = createNameRegistry(random);

  return range(count).map(index => {
    const presetDistanceM = CITY_HALL_DISTANCES_M[index];
    const town = presetDistanceM ? CITY_HALL : random.drawWeighted(TOWNS);
    const serial = FIRST_SERIAL + index;
    const site = drawSite(random, town, presetDistanceM ?? random.drawFloat(300, 3500), serial);
    const current = random.drawInteger(5, 20);
    const teacherCount = Math.ceil(current / 4);
    // The percentages cover the teachers and the head.
    const staffBands = range(teacherCount + 1).map(() => random.drawItem(TENURE_BANDS));
    const tenurePercentages = TENURE_BANDS.map(band => [
      `근속년수-${band}`,
      Math.round((100 * staffBands.filter(other => other === band).length) / staffBands.length),
    ]);

    return {
      어린이집코드: `99999${serial}`,
      어린이집명: registerName(town.region, `${drawNameStem(random)}어린이집`),
      어린이집유형: '가정',
      운영현황: '정상',
      상세주소: `${site.address} ${random.drawInteger(101, 112)}동 101호 (${town.name})`,
      전화번호: site.phone,
      홈페이지주소: random.drawBoolean(0.25) ? `https://childcare-${serial}.example.com` : '',
      '보육실 면적': random.drawInteger(53, 90),
      CCTV총설치수: random.drawItem([3, 4, 4, 4, 5, 6]),
      보육교직원수: staffBands.length + random.drawInteger(0, 1),
      정원: Math.max(current, random.drawItem([15, 16, 19, 20, 20, 20])),
      현원: current,
      '시설 위도(좌표값)': site.lat.toFixed(8),
      '시설 경도(좌표값)': site.lng.toFixed(8),
      통학차량운영여부: random.drawBoolean(0.2) ? '운영' : '미운영',
      인가일자: `${random.drawInteger(2000, 2020)}-03-01`,
      데이터기준일자: asOf,
      ...Object.fromEntries(tenurePercentages),
      '교직원현황-원장': 1,
      '교직원현황-보육교사': teacherCount,
    };
  });
}
