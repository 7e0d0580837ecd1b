import {createI18n} from '@/i18n/i18n';

import {buildSearchResult} from '../../../../test/support/searchResults';
import {describeSortFigure} from './sortFigure';

const {t} = createI18n('en');

test.each(['distance', 'openPlaces'] as const)(
  'adds no figure for %s, which every row shows',
  order => {
    expect(describeSortFigure(t, buildSearchResult(), order)).toBeNull();
  },
);

test.each([
  ['areaPerChild', 'Area per child', '2.00 m²'],
  ['childrenPerTeacher', 'Children per teacher', '12.0'],
  ['closeTime', 'Closing time', '18:00'],
] as const)('describes %s', (order, label, value) => {
  expect(describeSortFigure(t, buildSearchResult(), order)).toEqual({label, value});
});

test.each(['areaPerChild', 'childrenPerTeacher'] as const)(
  'notes when %s comes from few children',
  order => {
    expect(describeSortFigure(t, buildSearchResult({childCount: 2}), order)?.note).toBe(
      'only 2 enrolled',
    );
  },
);

test('closing time has no note about enrolment', () => {
  expect(describeSortFigure(t, buildSearchResult({childCount: 2}), 'closeTime')).toEqual({
    label: 'Closing time',
    value: '18:00',
  });
});

test('an unknown figure is a dash without a note', () => {
  const result = buildSearchResult({childCount: 0, areaPerChildM2: null});

  expect(describeSortFigure(t, result, 'areaPerChild')).toEqual({
    label: 'Area per child',
    value: '–',
  });
});
