import {groupBy} from 'es-toolkit';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {extractRoadAndNumber} from '../disclosure/identityKeys';
import {doDistrictsOverlap} from '../regions/regions';
import {resolveRegion} from '../regions/resolveRegion';
import {toLookupKey} from '../tabular/cells';
import type {VacancyRow} from './columns';

/**
 * Creates a function that finds a row's kindergarten by official code, else by name, province and
 * district. The road and number decide between namesakes in one district.
 */
export function createKindergartenMatcher(
  kindergartens: Kindergarten[],
): (values: VacancyRow['values']) => Kindergarten | undefined {
  const recordsByCode = new Map(kindergartens.map(record => [record.officialCode, record]));
  const recordsByName = groupBy(
    kindergartens,
    ({regionCode, name}) => regionCode + toLookupKey(name),
  );

  return ({officialCode, name, address}) => {
    if (officialCode && recordsByCode.has(officialCode)) return recordsByCode.get(officialCode);
    const region = resolveRegion(address ?? '');
    if (!name || !address || !region) return undefined;

    let candidates = (recordsByName[region.regionCode + toLookupKey(name)] ?? [])
      .filter(record => !officialCode || !record.officialCode)
      .filter(record => doDistrictsOverlap(record.district, region.district));
    if (candidates.length > 1) {
      const roadAndNumber = extractRoadAndNumber(address);
      candidates = candidates.filter(
        record => roadAndNumber && extractRoadAndNumber(record.address) === roadAndNumber,
      );
    }
    return candidates.length === 1 ? candidates[0] : undefined;
  };
}
