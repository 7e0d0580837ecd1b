import {describe, expect, test} from 'vitest';

import {buildProfileIndex, getProfile} from './profileIndex';
import {isSubject} from './subject';

const INCHEON = {name: '동심유치원', address: '인천광역시 서구 가정로 10'};
const CHEONAN = {name: '동심유치원', address: '충청남도 천안시 서북구 번영로 20'};
const GWANGJU = {name: '동심유치원', address: '광주광역시 북구 설죽로 30'};
const ANNEX = {name: '천안불당초등학교병설유치원', address: '충청남도 천안시 서북구 시청로 5'};
const SHORT_NAME = {name: '나래유치원', address: '서울특별시 마포구 토정로 1'};
const LONG_NAME = {name: '푸른나래유치원', address: '서울특별시 마포구 백범로 2'};
const TOWN_NAME = {name: '밀양유치원', address: '경상남도 밀양시 석정로 3'};
const profileIndex = buildProfileIndex([
  INCHEON,
  CHEONAN,
  GWANGJU,
  ANNEX,
  SHORT_NAME,
  LONG_NAME,
  TOWN_NAME,
]);

function isAbout(kindergarten: typeof INCHEON, title: string, snippet = ''): boolean {
  const profile = getProfile(profileIndex, kindergarten);
  return isSubject({sourceType: 'blog', sourceName: '', title, snippet}, profile, profileIndex);
}

describe('namesakes', () => {
  test("a post about Incheon's 동심유치원 is not shown for Cheonan's", () => {
    expect(isAbout(CHEONAN, '인천 동심유치원 입학설명회 후기')).toBe(false);
  });

  test.each(['인천 동심유치원 후기', '인천동심유치원 후기', '동심유치원 후기 (인천)'])(
    'the region identifies one: %s',
    title => expect(isAbout(INCHEON, title)).toBe(true),
  );

  test("a neighbourhood known from a school's name identifies one", () => {
    expect(isAbout(CHEONAN, '불당동 동심유치원 후기')).toBe(true);
  });

  test('a post without a place belongs to none', () => {
    expect([INCHEON, CHEONAN, GWANGJU].filter(each => isAbout(each, '동심유치원 후기'))).toEqual(
      [],
    );
  });

  test('강서구 is not read as 서구', () => {
    expect(isAbout(INCHEON, '강서구 동심유치원 후기')).toBe(false);
  });

  test('another region rules out a name that is unique in the catalogue', () => {
    expect(isAbout(SHORT_NAME, '부산 나래유치원 후기')).toBe(false);
  });

  test('an ordinary word that is also a district rules out nothing', () => {
    expect(isAbout(SHORT_NAME, '3년 동안 다닌 나래유치원')).toBe(true);
  });

  test.each([
    ['전남광주통합특별시 북구 설죽로 30', '광주 동심유치원 후기'],
    ['인천 서해구 가정로 10 (가정동)', '인천 동심유치원 후기'],
    ['충남 천안시', '천안 동심유치원 후기'],
  ])('a kindergarten respelled as %s is not its own namesake', (address, title) => {
    expect(isAbout({name: '동심유치원', address}, title)).toBe(true);
  });
});

describe('names', () => {
  test.each([
    '불당초 병설유치원 입학 후기',
    '천안 불당초등학교 병설 유치원 후기',
    '불당초병설 설명회',
    '불당 병설유치원 후기',
  ])("an annex's short form is kept: %s", title => expect(isAbout(ANNEX, title)).toBe(true));

  test.each(['푸른나래유치원 후기', '푸른 나래유치원 후기', '금빛나래유치원 후기'])(
    'the end of a longer name is not the name: %s',
    title => expect(isAbout(SHORT_NAME, title)).toBe(false),
  );

  test('a town followed by a space and 유치원 is not a name', () => {
    expect(isAbout(TOWN_NAME, '밀양 유치원 설명회 후기')).toBe(false);
  });

  test('a kindergarten named after its town is recognized without the space', () => {
    expect(isAbout(TOWN_NAME, '밀양유치원 설명회 후기')).toBe(true);
  });
});

describe('a name in the snippet alone', () => {
  test('counts in a comparison', () => {
    expect(isAbout(SHORT_NAME, '유치원 설명회 세 곳 비교', '마지막은 나래유치원.')).toBe(true);
  });

  test('does not count when the title names another kindergarten', () => {
    expect(isAbout(SHORT_NAME, '푸른나래유치원 설명회', '다음에는 나래유치원.')).toBe(false);
  });

  test('does not count as a hashtag', () => {
    expect(isAbout(SHORT_NAME, '유치원 설명회 후기', '#나래유치원')).toBe(false);
  });
});
