import {describe, expect, it} from 'vitest';

import {MAX_QUERY_LENGTH, textQueryParametersSchema} from './suggestions';

describe('textQueryParametersSchema', () => {
  it('measures the length after composing and trimming', () => {
    const q = '강'.repeat(MAX_QUERY_LENGTH);
    expect(textQueryParametersSchema.parse({q: ` ${q.normalize('NFD')} `})).toEqual({q});
  });

  it.each([
    ['blank', '  '],
    ['too long', '강'.repeat(MAX_QUERY_LENGTH + 1)],
  ])('rejects a query that is %s', (_label, q) => {
    expect(textQueryParametersSchema.safeParse({q}).success).toBe(false);
  });
});
