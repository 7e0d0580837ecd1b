import {describe, expect, it} from 'vitest';

import {buildNameIndex, findByName} from './nameSearch';

const ANNEX_NAME = '서울달빛초등학교병설유치원';

function searchNames(rows: [name: string, district: string][], query: string) {
  const index = buildNameIndex(
    rows.map(([name, district], index) => ({id: `K${index}`, name, district, type: 'private'})),
  );
  return findByName(index, query);
}

describe('spellings', () => {
  const rows: [string, string][] = [
    [ANNEX_NAME, '서울 중구'],
    ['가람유치원', '부산 동래구'],
    ['한빛대학교 부속 ABC유치원', '대전 서구'],
  ];

  it.each([
    ['서울 달빛 초등학교 병설 유치원', ANNEX_NAME],
    ['달빛초등학교병설유치원', ANNEX_NAME],
    ['달빛초 병설', ANNEX_NAME],
    ['달빛초교 병설', ANNEX_NAME],
    ['달빛초등 병설', ANNEX_NAME],
    ['달빛 병설', ANNEX_NAME],
    ['달빛초 유치원', ANNEX_NAME],
    ['달빛촏', ANNEX_NAME],
    ['ㄷㅂㅊㅂㅅ', ANNEX_NAME],
    ['갈', '가람유치원'],
    ['가람윷', '가람유치원'],
    ['ㄱㄹㅇㅊㅇ', '가람유치원'],
    ['ㄱㄹ유치원', '가람유치원'],
    ['가람'.normalize('NFD'), '가람유치원'],
    ['한빛대 부속', '한빛대학교 부속 ABC유치원'],
    ['한빛대학교 ABC', '한빛대학교 부속 ABC유치원'],
    ['달빛 유치원', ANNEX_NAME],
    ['가람어린이집', '가람유치원'],
    ['abc', '한빛대학교 부속 ABC유치원'],
  ])('%s finds %s', (query, expectedName) => {
    expect(searchNames(rows, query).map(({name}) => name)).toEqual([expectedName]);
  });

  it.each(['없는이름', '%', '.*', '세종대로 110'])('%s finds nothing', query => {
    expect(searchNames(rows, query)).toEqual([]);
  });
});

describe('district words', () => {
  const districts = ['서울 강남구', '서울 중구', '부산 중구', '경기 성남시 분당구', '인천 검단구'];
  const rows = districts.map((district): [string, string] => ['가람유치원', district]);

  it.each([
    ['강남 가람', ['서울 강남구']],
    ['강남가람유치원', ['서울 강남구']],
    ['서울특별시 중구 가람유치원', ['서울 중구']],
    ['가람 중구', ['부산 중구', '서울 중구']],
    ['가람유치원 부산 중구', ['부산 중구']],
    ['가람유치원(분당)', ['경기 성남시 분당구']],
    ['가람유치원 강ㄴ', ['서울 강남구']],
    ['성남 ㄱㄹ', ['경기 성남시 분당구']],
    ['인천 서구 가람', ['인천 검단구']],
    ['제주 가람', []],
  ])('%s selects %j', (query, expectedDistricts) => {
    expect(searchNames(rows, query).map(({district}) => district)).toEqual(expectedDistricts);
  });
});

describe('ranking', () => {
  it('lists the exact name, then longer names, then names that only contain the query', () => {
    const names = ['큰달빛유치원', ANNEX_NAME, '달빛유치원'];
    const matches = searchNames(
      names.map(name => [name, '서울 중구']),
      '달빛',
    );
    expect(matches.map(({name}) => name)).toEqual(['달빛유치원', ANNEX_NAME, '큰달빛유치원']);
  });

  it('lists names that contain a district word before the rest of that district', () => {
    const names = ['가람유치원', '동탄숲어린이집', '동탄달빛초등학교병설유치원'];
    const matches = searchNames(
      names.map(name => [name, '경기 화성시 동탄구']),
      '동탄 유치원',
    );
    expect(matches.map(({name}) => name)).toEqual(names.toReversed());
  });

  it('keeps all 21 namesakes when longer names exceed the limit of 30', () => {
    const longerNames = Array(40).fill(['가람숲유치원', '서울 중구']);
    const namesakes = Array(21).fill(['가람유치원', '부산 중구']);
    const names = searchNames([...longerNames, ...namesakes], '가람').map(({name}) => name);
    expect(names).toEqual([...Array(21).fill('가람유치원'), ...Array(9).fill('가람숲유치원')]);
  });
});
