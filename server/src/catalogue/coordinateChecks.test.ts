import {range} from 'es-toolkit';
import {expect, test} from 'vitest';

import {createCoordinateChecker} from './coordinateChecks';

const SEOUL = {regionCode: '11', district: '서울 송파구', lat: 37.48, lng: 127.13};
const SEONGNAM = {regionCode: '41', district: '경기 성남시 분당구', lat: 37.38, lng: 127.12};
const BUSAN = {regionCode: '26', district: '부산 중구', lat: 35.1, lng: 129.03};
const JEJU = {regionCode: '50', district: '제주 제주시', lat: 33.5, lng: 126.53};

const OTHER_SITES = [SEOUL, SEONGNAM, BUSAN, JEJU].flatMap(site =>
  range(1, 5).map(index => ({...site, lng: site.lng + index / 1000})),
);

function findFaults(...sites: (typeof SEOUL)[]) {
  return sites.map(createCoordinateChecker([...OTHER_SITES, ...sites]));
}

test.each([
  ['a Busan address with Seoul coordinates', {...BUSAN, lat: 37.48, lng: 127.13}, 'misplaced'],
  [
    'the only site of a district, in Seoul',
    {...SEOUL, regionCode: '36', district: '세종'},
    'misplaced',
  ],
  ['a site at the border of its province', {...SEONGNAM, lat: 37.47}, null],
  ['an island far from its district', {...JEJU, lat: 33.96, lng: 126.3}, null],
  ['zero coordinates', {...SEOUL, lat: 0, lng: 0}, 'outside_korea'],
  ['swapped coordinates', {...SEOUL, lat: SEOUL.lng, lng: SEOUL.lat}, 'outside_korea'],
  [
    "the childcare portal's default point",
    {...SEOUL, lat: 37.56647, lng: 126.977963},
    'placeholder',
  ],
])('judges %s', (_, site, expectedFault) => {
  expect(findFaults(site)).toEqual([expectedFault]);
});

test('two misplaced sites of one district do not confirm each other', () => {
  const site = {...BUSAN, lat: 37.48, lng: 127.13};
  expect(findFaults(site, {...site})).toEqual(['misplaced', 'misplaced']);
});

test('a point that three districts share is a placeholder', () => {
  const sites = ['서울 송파구', '서울 강동구', '서울 강남구'].map(district => ({
    ...SEOUL,
    district,
  }));
  expect(findFaults(...sites)).toEqual(['placeholder', 'placeholder', 'placeholder']);
});

test('sites of one district may share a point', () => {
  expect(findFaults(SEOUL, {...SEOUL}, {...SEOUL})).toEqual([null, null, null]);
});
