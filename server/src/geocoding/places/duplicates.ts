import {computeDistanceM, type Coordinates} from '@naranhi/core/rules/distance';

import {compactText} from '../../hangul/keystrokes';
import {doDistrictsOverlap} from '../../regions/regions';
import {convertToCanonicalName} from '../spellings';
import type {FoundPlace} from '../tables';

/** Sources place one station or complex at different platforms and gates. */
const MAX_SITE_DISTANCE_M = 500;

export function isWithinDuplicateDistance(first: Coordinates, second: Coordinates): boolean {
  return computeDistanceM(first, second) <= MAX_SITE_DISTANCE_M;
}

/** Of duplicates, keeps the best located one, at the index of the first. */
export function mergeDuplicates(places: FoundPlace[]): FoundPlace[] {
  const distinctPlaces: FoundPlace[] = [];
  for (const place of places) {
    const duplicate = distinctPlaces.find(other => isSamePlace(place, other));
    if (!duplicate) {
      distinctPlaces.push(place);
    } else if (isBetterLocated(place, duplicate)) {
      distinctPlaces[distinctPlaces.indexOf(duplicate)] = place;
    }
  }
  return distinctPlaces;
}

function isBetterLocated(place: FoundPlace, other: FoundPlace): boolean {
  if (isCatalogueArea(place) !== isCatalogueArea(other)) return isCatalogueArea(place);
  return place.pointCount > other.pointCount;
}

/** The catalogue centres an area among its kindergartens. Other centres can be in the hills. */
function isCatalogueArea({source, kind}: FoundPlace): boolean {
  return source === 'catalogue' && kind !== 'road';
}

function isSamePlace(first: FoundPlace, second: FoundPlace): boolean {
  if (first.name !== second.name) return isRespelledApartment(first, second);
  const isSameArea =
    first.neighbourhood === second.neighbourhood &&
    doDistrictsOverlap(first.district, second.district);
  return isSameArea || isWithinDuplicateDistance(first, second);
}

function isRespelledApartment(first: FoundPlace, second: FoundPlace): boolean {
  if (
    first.kind !== 'apartment' ||
    second.kind !== 'apartment' ||
    !isWithinDuplicateDistance(first, second)
  )
    return false;
  // Compacting first keeps a bracketed (2단지), which is another complex than (1단지).
  return (
    convertToCanonicalName(compactText(first.name)) ===
    convertToCanonicalName(compactText(second.name))
  );
}
