import {partition} from 'es-toolkit';

import {hasCoordinates} from '@naranhi/core/rules/distance';
import {getTermOfDate} from '@naranhi/core/rules/term';

import type {Finding} from '../catalogue/findings';
import {assignIds} from '../catalogue/identities';
import {placeKindergartens} from '../catalogue/placement';
import {publishRelease} from '../catalogue/releases';
import {assertFewRemovals} from '../catalogue/removalGuard';
import {type Clock, getKoreanDate} from '../clock';
import type {Database} from '../database/connection';
import type {ImportCounts} from '../disclosure/report';
import {assertNoNewerDataReplaced} from '../disclosure/termGuard';
import {doDistrictsOverlap} from '../regions/regions';
import type {Table} from '../tabular/table';
import {parseChildcare} from './parseChildcare';

export interface ChildcareOptions {
  tables: Table[];
  clock: Clock;
  /** The ISO date of the rows that have none of their own. */
  date?: string;
  force?: boolean;
}

export interface ChildcareReport extends ImportCounts {
  date: string;
  skipped: Finding[];
  doubted: Finding[];
  isChanged: boolean;
}

/** Replaces the home-based centres of the districts that `tables` cover, in one transaction. */
export async function importChildcare(
  database: Database,
  {tables, clock, date, force}: ChildcareOptions,
): Promise<ChildcareReport> {
  const file = parseChildcare(tables, getKoreanDate(clock()), date);
  const updatedAt = clock().toISOString();
  const report = {
    date: file.date,
    loadedCount: file.centres.length,
    addedCount: 0,
    placedCount: 0,
    removedCount: 0,
    skipped: file.skipped,
    doubted: file.doubted,
  };

  const isChanged = await publishRelease(
    database,
    `Childcare ${file.date}`,
    async (current, transaction) => {
      const entries = await assignIds(transaction, file.centres);
      const listed = entries.map(({id, officialCode, fields}) => ({
        ...fields,
        id,
        officialCode,
        updatedAt,
      }));
      const listedIds = new Set(listed.map(({id}) => id));
      const [replaced, retained] = partition(
        current,
        ({id, type, district}) =>
          listedIds.has(id) || (type === 'home' && isCovered(district, file.districts)),
      );
      if (!force) {
        assertNoNewerDataReplaced(replaced, listed, getTermOfDate(file.date));
        assertFewRemovals(replaced, listed);
      }

      const {kindergartens, doubted} = await placeKindergartens(transaction, listed, retained);
      report.removedCount = replaced.filter(({id}) => !listedIds.has(id)).length;
      report.addedCount = listed.length - (replaced.length - report.removedCount);
      report.placedCount = kindergartens.filter(hasCoordinates).length;
      report.doubted = [...doubted, ...file.doubted];
      return [...retained, ...kindergartens];
    },
  );
  return {...report, isChanged};
}

/** A row whose address names only a province does not make the file cover that whole province. */
function isCovered(district: string, fileDistricts: Set<string>): boolean {
  return (
    fileDistricts.has(district) ||
    [...fileDistricts].some(other => other.includes(' ') && doDistrictsOverlap(district, other))
  );
}
