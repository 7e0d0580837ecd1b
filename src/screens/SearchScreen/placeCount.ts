import type {SearchResult} from '@naranhi/core/api/search';
import type {ChildClass} from '@naranhi/core/rules/childClass';

/** Returns the number that a row shows: open places, or the class size for a March start. */
export function getPlaceCount(
  {openPlaces, agePlaces}: SearchResult,
  childClass: ChildClass | null,
): number | null {
  if (!childClass || !agePlaces) return openPlaces;
  return childClass.startsNextMarch ? agePlaces.classQuota : agePlaces.openPlaces;
}
