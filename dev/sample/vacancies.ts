import type {SampleRow} from './datasetRows';
import {isPrivate, type SampleKindergarten} from './kindergartens';
import {createRandom} from './random';

const SEED = 3;

/** Returns fictional reports by age for about a third of `kindergartens`, mostly public ones. */
export function generateVacancyRows(
  kindergartens: SampleKindergarten[],
  asOf: string,
): SampleRow[] {
  const random = createRandom(SEED);
  return kindergartens
    .filter(kindergarten => random.drawBoolean(isPrivate(kindergarten) ? 0.15 : 0.45))
    .flatMap(({officialCode, name, address, ageGroups}) => {
      const mixedAgeRange = ageGroups[5].classCount > 0 ? '3~4세' : '3~5세';
      return ([3, 4, 5, 'mixed'] as const)
        .filter(age => ageGroups[age].classCount > 0)
        .map(age => {
          const {quota, current} = ageGroups[age];
          return {
            유치원코드: officialCode,
            유치원명: name,
            주소: address,
            연령: age === 'mixed' ? `혼합연령(${mixedAgeRange})` : `${age}세`,
            과정: '교육과정+방과후과정',
            결원: Math.max(0, quota - current - random.drawInteger(0, 2)),
            기준일: asOf,
          };
        });
    });
}
