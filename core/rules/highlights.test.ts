import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {PROPERTY_OPTIONS} from '../../test/support/arbitraries';
import {highlightBest, highlightYes} from './highlights';

describe('highlightBest', () => {
  it('marks every tied cell', () => {
    expect(highlightBest([8, 3, 8], 'highest')).toEqual([true, false, true]);
  });

  it('does not treat an unknown value as the lowest', () => {
    expect(highlightBest([null, 900, 400], 'lowest')).toEqual([false, false, true]);
  });

  it('marks nothing in a single column', () => {
    expect(highlightBest([8], 'highest')).toEqual([false]);
  });

  it('marks exactly the known values that no other value exceeds', () => {
    const row = fc.array(fc.option(fc.nat(3)), {minLength: 2, maxLength: 3});
    fc.assert(
      fc.property(row, values => {
        const expectedMarks = values.map(
          value => value !== null && values.every(other => other === null || other <= value),
        );
        expect(highlightBest(values, 'highest')).toEqual(expectedMarks);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('highlightYes', () => {
  it('marks neither false nor an unknown value', () => {
    expect(highlightYes([true, false, null])).toEqual([true, false, false]);
  });

  it('marks nothing in a single column', () => {
    expect(highlightYes([true])).toEqual([false]);
  });
});
