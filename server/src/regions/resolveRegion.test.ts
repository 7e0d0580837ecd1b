import {describe, expect, it} from 'vitest';

import {DIVIDED_DISTRICTS} from './provinces';
import {doDistrictsOverlap, REGIONS} from './regions';
import {resolveRegion} from './resolveRegion';

describe('resolveRegion', () => {
  it.each([
    ['서울특별시 종로구 새싹로 1', '11', '서울 종로구'],
    ['서울시 종로구 새싹로 1', '11', '서울 종로구'],
    ['분당구 새싹로 1', '41', '경기 성남시 분당구'],
    ['경기도 수원특례시영통구 새싹로 1', '41', '경기 수원시 영통구'],
    ['경기 광주시 새싹로 1', '41', '경기 광주시'],
    ['세종특별자치시  새싹로 1', '36', '세종'],
    ['세종특별자치시 세종시 새싹로 1', '36', '세종'],
    ['강원도 고성군 새싹로 1', '51', '강원 고성군'],
    ['전라북도 군산시 새싹로 1', '52', '전북 군산시'],
    ['광주광역시 동구 새싹로 1', '12', '전남광주 동구'],
    ['전라남도 목포시 새싹로 1', '12', '전남광주 목포시'],
    ['경상북도 군위군 새싹로 1', '27', '대구 군위군'],
    ['인천광역시 남구 새싹로 1', '28', '인천 미추홀구'],
  ])('reads %s as %s %s', (address, regionCode, district) => {
    expect(resolveRegion(address)).toEqual({regionCode, district, localAddress: '새싹로 1'});
  });

  it.each([
    ['인천광역시 서구 새싹로 1 (청라2동, 새싹아파트)', '인천 서해구'],
    ['인천광역시 중구 항동7가 1', '인천 제물포구'],
    ['경기도 화성시 향남읍 새싹로 1', '경기 화성시 만세구'],
  ])('chooses the successor of a divided district for %s', (address, district) => {
    expect(resolveRegion(address)?.district).toBe(district);
  });

  it('keeps the former name of a divided district when no neighbourhood is named', () => {
    expect(resolveRegion('인천광역시 서구 새싹로 1')?.district).toBe('인천 서구');
  });

  it('gives the province alone for an unknown district', () => {
    expect(resolveRegion('경상남도 새싹군 새싹로 1')?.district).toBe('경남');
  });

  it.each(['', '새싹로 1', '중구 새싹로 1', '광주시 새싹로 1', '세종대로 110'])(
    'returns null for "%s"',
    address => {
      expect(resolveRegion(address)).toBeNull();
    },
  );

  it('resolves every label to itself', () => {
    expect(REGIONS.map(({district}) => resolveRegion(district))).toMatchObject(REGIONS);
  });

  it('knows every successor of a divided district', () => {
    const successors = Object.values(DIVIDED_DISTRICTS).flatMap(Object.keys);
    expect(REGIONS.map(({district}) => district)).toEqual(expect.arrayContaining(successors));
  });
});

describe('doDistrictsOverlap', () => {
  it.each([
    ['경기 화성시', '경기 화성시 동탄구', true],
    ['인천 영종구', '인천 중구', true],
    ['인천 영종구', '인천 제물포구', false],
    ['서울 중구', '부산 중구', false],
  ])('for %s and %s is %s', (first, second, expected) => {
    expect(doDistrictsOverlap(first, second)).toBe(expected);
  });
});
