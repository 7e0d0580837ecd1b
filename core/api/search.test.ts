import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {PROPERTY_OPTIONS} from '../../test/support/arbitraries';
import {searchParametersSchema} from './search';

const CENTRE = {lat: '37.5665', lng: '126.978'};

describe('searchParametersSchema', () => {
  it('defaults to 1 km and no filter', () => {
    expect(searchParametersSchema.parse(CENTRE)).toEqual({lat: 37.5665, lng: 126.978, radiusKm: 1});
  });

  it.each([
    ['radiusKm', '5', 5],
    ['types', 'public,home', ['public', 'home']],
    ['bus', 'true', true],
    ['bus', 'false', false],
    ['age', '4', 4],
    ['openUntil', '19:00', '19:00'],
  ])('reads %s=%s', (name, text, expectedValue) => {
    expect(searchParametersSchema.parse({...CENTRE, [name]: text})).toHaveProperty(
      name,
      expectedValue,
    );
  });

  it.each([
    ['lat', ''],
    ['lat', '0x10'],
    ['lat', '37,5'],
    ['lat', '126.978'],
    ['lng', 'Infinity'],
    ['radiusKm', '3'],
    ['types', 'public,school'],
    ['bus', '1'],
    ['meal', 'unknown'],
    ['age', '6'],
    ['openUntil', '7:00'],
  ])('rejects %s=%s', (name, text) => {
    const {error} = searchParametersSchema.safeParse({...CENTRE, [name]: text});
    expect(error?.issues.map(({path}) => path[0])).toEqual([name]);
  });

  it('reads back every latitude as JavaScript prints it', () => {
    fc.assert(
      fc.property(
        fc.double({min: -90, max: 90, noNaN: true}),
        lat => searchParametersSchema.parse({...CENTRE, lat: String(lat)}).lat === lat,
      ),
      PROPERTY_OPTIONS,
    );
  });
});
