import {splitAddressLabel} from './address';

test.each([
  ['서울 강남구', '서울 강남구', undefined],
  ['판교역 (경기 성남시 분당구)', '판교역', '경기 성남시 분당구'],
  ['총신대입구(이수)역 (서울 동작구)', '총신대입구(이수)역', '서울 동작구'],
  ['서울 중구 세종대로 1 (봉래동, 한빛 (2단지))', '서울 중구 세종대로 1', '봉래동, 한빛 (2단지)'],
])('splits %s', (label, title, detail) => {
  expect(splitAddressLabel(label)).toEqual({title, detail});
});
