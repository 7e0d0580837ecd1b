import {describe, expect, it} from 'vitest';

import {getTermOfDate, getTermRange, listTerms} from './term';

describe('getTermOfDate', () => {
  it.each([
    ['2026-03-31', '2025-2'],
    ['2026-04-01', '2026-1'],
    ['2026-09-30', '2026-1'],
    ['2026-10-01', '2026-2'],
  ])('%s is in %s', (date, expectedTerm) => {
    expect(getTermOfDate(date)).toBe(expectedTerm);
  });
});

describe('getTermRange', () => {
  it('spans a record and its older sections', () => {
    const terms = listTerms({dataTerm: '2026-2', sectionTerms: {rooms: '2025-1', bus: '2026-1'}});
    expect(getTermRange(terms)).toEqual({oldest: '2025-1', newest: '2026-2'});
  });

  it('is null without terms', () => {
    expect(getTermRange([])).toBeNull();
  });
});
