import {type ClassAge, classAgeSchema} from '@naranhi/core/api/kindergarten';

import {parseCount, parseDate, parseText, toLookupKey} from '../tabular/cells';
import {defineColumn, defineOptionalColumn} from '../tabular/columns';
import type {Row} from '../tabular/rows';

const AGES_PATTERN = /^(?:혼합(?:연령)?)?\(?(?:만?([345])(?:세?[~∼-]만?([345]))?세?)?\)?$/;

export const VACANCY_COLUMNS = {
  officialCode: defineOptionalColumn(toLookupKey, '유치원코드'),
  name: defineColumn(parseText, '유치원명'),
  address: defineColumn(parseText, '주소'),
  ages: defineColumn(parseAges, '연령'),
  course: defineOptionalColumn(toLookupKey, '과정'),
  openPlaces: defineColumn(parseCount, '결원'),
  asOf: defineColumn(parseDate, '기준일'),
};

export type VacancyRow = Row<typeof VACANCY_COLUMNS>;

/** Reads `3`, `만3세` and `혼합연령(3~5세)`. `혼합연령` alone names no age and gives an empty list. */
export function parseAges(text: string): ClassAge[] | null {
  const match = AGES_PATTERN.exec(toLookupKey(text));
  if (!match) return null;
  const [, youngest, oldest = youngest] = match;
  if (!youngest) return text.startsWith('혼합') ? [] : null;
  const ages = [...classAgeSchema.values].filter(
    age => age >= Number(youngest) && age <= Number(oldest),
  );
  return ages.length > 0 ? ages : null;
}
