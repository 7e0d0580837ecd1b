import {expect, test} from 'vitest';

import {computeAdScore} from './adScore';

function scoreSnippet(snippet: string): number {
  return computeAdScore({sourceType: 'blog', sourceName: '', title: '도담뜰유치원 후기', snippet});
}

test.each([
  '소정의 원고료를 받았습니다.',
  '[광고] 새 학기를 준비해요.',
  '#협찬 #육아',
  '수업을 제공받아 솔직하게 작성했어요.',
  '체험단으로 다녀왔어요.',
  '원고료는 없지만 제품을 제공받았어요.',
  '내돈내산 솔직 후기! 파트너스 활동으로 수수료를 받아요.',
  '놀이터 바닥 시공 견적은 편하게 문의 주세요.',
])('advertising scores at least 0.6: %s', snippet => {
  expect(scoreSnippet(snippet)).toBeGreaterThanOrEqual(0.6);
});

test.each([
  '협찬 아님',
  '협찬X 광고X',
  '협찬이나 광고 아니에요.',
  '원고료 없이 씁니다.',
  '협찬받지 않았어요.',
  '협찬 받은 거 아니에요.',
  '어떤 대가를 받지 않고 씁니다.',
  '업체로부터 제공받지 않은 후기예요.',
  '#광고아님',
])('a negated disclosure scores 0: %s', snippet => {
  expect(scoreSnippet(snippet)).toBe(0);
});

test.each([
  '유아학비를 지원받아 부담이 적어요.',
  '간식을 제공받고 숲 체험도 가요.',
  '설명회는 선착순이고 형제 할인이 있대요.',
  '동광고 맞은편에 있어요.',
  '광고 글은 삭제됩니다.',
])('ordinary wording scores 0: %s', snippet => {
  expect(scoreSnippet(snippet)).toBe(0);
});

test('a quoted phone number alone stays below 0.3', () => {
  expect(scoreSnippet('유치원 번호는 [전화번호]예요.')).toBeLessThan(0.3);
});

test('an invitation to call reaches 0.3', () => {
  expect(scoreSnippet('입학 문의 [전화번호]')).toBeGreaterThanOrEqual(0.3);
});
