import type {AgePlaces, SearchResult} from '@naranhi/core/api/search';
import type {ChildClass} from '@naranhi/core/rules/childClass';

import {buildSearchResult} from '../../../../test/support/searchResults';
import {type SortOrder, sortResults} from './sortResults';

function getSortedIds(
  results: SearchResult[],
  order: SortOrder,
  childClass: ChildClass | null = null,
) {
  return sortResults(results, order, childClass).map(result => result.id);
}

function buildAgePlaces(openPlaces: number, classQuota: number): AgePlaces {
  return {openPlaces, classQuota, classKind: 'single_age', mixedAgesUnknown: false};
}

test.each([
  {order: 'openPlaces', field: 'openPlaces', best: 12, worst: 0},
  {order: 'areaPerChild', field: 'areaPerChildM2', best: 10.5, worst: 2},
  {order: 'childrenPerTeacher', field: 'childrenPerTeacher', best: 6, worst: 14},
  {order: 'closeTime', field: 'closeTime', best: '19:30', worst: '17:00'},
] as const)('$order puts $best before $worst, and unknown last', ({order, field, best, worst}) => {
  const results = [
    buildSearchResult({id: 'unknown', [field]: null, distanceM: 100}),
    buildSearchResult({id: 'worst', [field]: worst, distanceM: 200}),
    buildSearchResult({id: 'best', [field]: best, distanceM: 300}),
  ];

  expect(getSortedIds(results, order)).toEqual(['best', 'worst', 'unknown']);
});

test.each([3, null])('a tie at %s goes to the nearer kindergarten', openPlaces => {
  const results = [
    buildSearchResult({id: 'far', openPlaces, distanceM: 900}),
    buildSearchResult({id: 'near', openPlaces, distanceM: 100}),
  ];

  expect(getSortedIds(results, 'openPlaces')).toEqual(['near', 'far']);
});

describe("open places with a child's class", () => {
  const results = [
    buildSearchResult({id: 'mostInTotal', openPlaces: 30, agePlaces: buildAgePlaces(0, 10)}),
    buildSearchResult({id: 'mostForAge', openPlaces: 5, agePlaces: buildAgePlaces(5, 20)}),
    buildSearchResult({id: 'largestClass', openPlaces: 1, agePlaces: buildAgePlaces(1, 60)}),
  ];

  test('sorts by the places for that age when the child starts now', () => {
    expect(getSortedIds(results, 'openPlaces', {age: 4, startsNextMarch: false})).toEqual([
      'mostForAge',
      'largestClass',
      'mostInTotal',
    ]);
  });

  test('sorts by class size when the child starts next March', () => {
    expect(getSortedIds(results, 'openPlaces', {age: 4, startsNextMarch: true})).toEqual([
      'largestClass',
      'mostForAge',
      'mostInTotal',
    ]);
  });
});
