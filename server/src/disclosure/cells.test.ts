import {expect, test} from 'vitest';

import {parseCloseTime, parseHours, parseTerm} from './cells';

test.each(['08시40분~19시00분', '0840시0840분~1900시1900분', '8:40 - 19:00', '08시 40분 ∼ 19시'])(
  'parseHours reads %j',
  text => {
    expect(parseHours(text)).toEqual({openTime: '08:40', closeTime: '19:00'});
  },
);

test.each(['08시40분', '09시00분~06시00분', '0840시0900분~1900시1900분', '8시~13시~19시'])(
  'parseHours rejects %j',
  text => {
    expect(parseHours(text)).toBeNull();
  },
);

test.each(['18시 30분', '08시30분~18시30분'])('parseCloseTime reads %j', text => {
  expect(parseCloseTime(text)).toBe('18:30');
});

test.each(['2026-2', '20262', '2026년 2차'])('parseTerm reads %j', text => {
  expect(parseTerm(text)).toBe('2026-2');
});

test.each(['2026', '2026-3', '26-1'])('parseTerm rejects %j', text => {
  expect(parseTerm(text)).toBeNull();
});
