import {convertToDegrees, type Coordinates} from '@naranhi/core/rules/distance';

import {SEOUL_CITY_HALL} from '../../../dev/preview/deviceState';
import {buildEnrolment, buildKindergarten} from '../../support/kindergartens';

/** The default origin is the device's default GPS position. A negative distance is southward. */
export function offsetNorth(distanceM: number, origin = SEOUL_CITY_HALL): Coordinates {
  return {lat: origin.lat + convertToDegrees(distanceM, origin.lat).lat, lng: origin.lng};
}

/** The nearest kindergarten, SOYANG, is 1.5 km away. */
export const CHUNCHEON = {lat: 37.8813, lng: 127.7298};
/** The nearest kindergarten, SOYANG, is 8 km away. */
export const REMOTE_POSITION = offsetNorth(9500, CHUNCHEON);

/** 6 open places, none of them for age 4. 60 children in 120 m². */
export const HANEUL = buildKindergarten({id: 'K1', name: '하늘빛유치원', ...offsetNorth(200)});

/** 9 open places, all for age 4. */
export const SAESSAK = buildKindergarten({
  id: 'K2',
  name: '새싹초등학교병설유치원',
  type: 'public',
  kind: 'public_annex',
  address: '서울특별시 중구 덕수궁길 20',
  ...offsetNorth(-400),
  enrolment: buildEnrolment({4: [20, 11], 5: [22, 22]}),
  hasBus: false,
  busCount: 0,
  cctvCount: 12,
});

/** Full. */
export const DEULKKOT = buildKindergarten({
  id: 'K3',
  name: '들꽃유치원',
  type: 'public',
  kind: 'public_standalone',
  address: '서울특별시 종로구 새문안로 30',
  district: '서울 종로구',
  ...offsetNorth(600),
  enrolment: buildEnrolment({3: [16, 16], 4: [20, 20], 5: [24, 24]}),
  closeTime: '19:00',
  cctvCount: 12,
});

/** 2 open places, both for age 4. */
export const MUJIGAE = buildKindergarten({
  id: 'K4',
  name: '무지개숲유치원',
  address: '서울특별시 중구 퇴계로 40',
  ...offsetNorth(-800),
  enrolment: buildEnrolment({3: [18, 18], 4: [22, 20], 5: [26, 26]}),
  closeTime: '19:30',
});

/** In Gangwon, which reviews do not cover. */
export const SOYANG = buildKindergarten({
  id: 'K5',
  name: '소양별유치원',
  address: '강원특별자치도 춘천시 영서로 50',
  regionCode: '51',
  district: '강원 춘천시',
  ...offsetNorth(1500, CHUNCHEON),
});

/** Not in order of distance. */
export const DEFAULT_CATALOGUE = [DEULKKOT, SOYANG, HANEUL, MUJIGAE, SAESSAK];
