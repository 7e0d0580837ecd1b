import {groupBy} from 'es-toolkit';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {isSameSite} from '../catalogue/sites';
import {doDistrictsOverlap} from '../regions/regions';
import {resolveRegion} from '../regions/resolveRegion';
import {toLookupKey} from '../tabular/cells';
import type {VacancyRow} from './columns';

/** The rows that a file gives for one kindergarten, and the record that they describe. */
interface RowGroup {
  rows: VacancyRow[];
  record: Kindergarten | undefined;
}

/**
 * Matches by official code, else by name, province and district. The road and number decide between
 * namesakes of one district, whether they are in `kindergartens` or in `rows`.
 */
export function matchRows(kindergartens: Kindergarten[], rows: VacancyRow[]): RowGroup[] {
  const findRecord = createRecordFinder(kindergartens);
  const rowsByKey = groupBy(rows, ({values}) =>
    values.officialCode ? `code:${values.officialCode}` : `${values.name}|${values.address}`,
  );
  const groups = Object.values(rowsByKey).map(groupRows => ({
    rows: groupRows,
    record: groupRows.map(findRecord).find(Boolean),
  }));

  const groupsWithCode = groups.filter(group => group.rows[0]?.values.officialCode);
  for (const namesakes of Object.values(groupBy(groupsWithCode, ({record}) => record?.id ?? ''))) {
    if (namesakes.length === 1) continue;
    for (const group of namesakes) {
      if (!group.rows.some(row => isRowAtSite(row, group.record))) group.record = undefined;
    }
  }
  return groups;
}

function createRecordFinder(
  kindergartens: Kindergarten[],
): (row: VacancyRow) => Kindergarten | undefined {
  const recordsByCode = new Map(kindergartens.map(record => [record.officialCode, record]));
  const recordsByName = groupBy(
    kindergartens,
    ({regionCode, name}) => regionCode + toLookupKey(name),
  );

  return row => {
    const {officialCode, name, address} = row.values;
    if (officialCode && recordsByCode.has(officialCode)) return recordsByCode.get(officialCode);
    const region = resolveRegion(address ?? '');
    if (!name || !region) return undefined;

    let candidates = (recordsByName[region.regionCode + toLookupKey(name)] ?? [])
      .filter(record => !officialCode || !record.officialCode)
      .filter(record => doDistrictsOverlap(record.district, region.district));
    if (candidates.length > 1) candidates = candidates.filter(record => isRowAtSite(row, record));
    return candidates.length === 1 ? candidates[0] : undefined;
  };
}

function isRowAtSite({values: {address}}: VacancyRow, record: Kindergarten | undefined): boolean {
  return address !== null && record !== undefined && isSameSite(address, record.address);
}
