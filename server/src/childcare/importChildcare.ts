import {difference, differenceBy, partition} from 'es-toolkit';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';
import {hasCoordinates} from '@naranhi/core/rules/distance';

import type {Finding} from '../catalogue/findings';
import {assignIds} from '../catalogue/identities';
import {placeKindergartens} from '../catalogue/placement';
import {publishRelease} from '../catalogue/releases';
import {assertFewRemovals} from '../catalogue/removalGuard';
import {type Clock, getKoreanDate} from '../clock';
import type {Database} from '../database/connection';
import type {ImportCounts} from '../disclosure/report';
import {OperatorError} from '../operatorError';
import {doDistrictsOverlap} from '../regions/regions';
import type {Table} from '../tabular/table';
import {type ChildcareFile, parseChildcare} from './parseChildcare';

export interface ChildcareOptions {
  tables: Table[];
  clock: Clock;
  /** The ISO date of the rows that have none of their own. */
  date?: string;
  force?: boolean;
}

export interface ChildcareReport extends ImportCounts {
  date: string;
  /** The home-based centres that the file lists as closed or suspended. */
  closedCount: number;
  skipped: Finding[];
  warnings: Finding[];
  isChanged: boolean;
}

/** Replaces the home-based centres of the districts that `tables` cover, in one transaction. */
export async function importChildcare(
  database: Database,
  {tables, clock, date, force}: ChildcareOptions,
): Promise<ChildcareReport> {
  const file = parseChildcare(tables, getKoreanDate(clock()), date);
  const {operatingCentres, closedCentres, skipped, warnings} = file;
  // Files appear more often than terms, so a centre records its file's date.
  const updatedAt = new Date(file.date).toISOString();
  const counts = {
    loadedCount: operatingCentres.length,
    addedCount: 0,
    placedCount: 0,
    removedCount: 0,
  };

  const description = `Childcare ${file.date}`;
  const isChanged = await publishRelease(database, description, async (current, transaction) => {
    const entries = await assignIds(transaction, operatingCentres);
    const listed = entries.map(({identity, fields, ...ids}) => ({...fields, ...ids, updatedAt}));
    const unlisted = differenceBy(current, listed, ({id}) => id);
    const [closed, unmentioned] = partition(unlisted.filter(isHomeBased), createClosureCheck(file));
    const missing = unmentioned.filter(({district}) =>
      file.districts.some(fileDistrict => doDistrictsOverlap(district, fileDistrict)),
    );
    const retained = difference(unlisted, [...closed, ...missing]);

    const placement = await placeKindergartens(transaction, listed, retained, current);
    const next = [...retained, ...placement.kindergartens];
    if (!force) {
      assertFileIsNotOlder(difference(current, retained), file.date);
      assertFewRemovals(current, next);
      // Among thousands of kindergartens, a truncated childcare file would pass the check above.
      assertFewRemovals(difference(current.filter(isHomeBased), closed), next);
    }

    counts.addedCount = differenceBy(listed, current, ({id}) => id).length;
    counts.placedCount = placement.kindergartens.filter(hasCoordinates).length;
    counts.removedCount = closed.length + missing.length;
    warnings.push(...placement.warnings);
    return next;
  });
  return {
    date: file.date,
    ...counts,
    closedCount: closedCentres.length,
    skipped,
    warnings,
    isChanged,
  };
}

function assertFileIsNotOlder(replacedCentres: Kindergarten[], fileDate: string): void {
  const newerCount = replacedCentres.filter(
    ({updatedAt}) => new Date(updatedAt) > new Date(fileDate),
  ).length;
  if (newerCount > 0) {
    throw new OperatorError(
      `The file of ${fileDate} would replace newer data of ${newerCount} centres. Correct it with --date, or pass --force.`,
    );
  }
}

function isHomeBased({type}: Kindergarten): boolean {
  return type === 'home';
}

function createClosureCheck({closedCentres}: ChildcareFile): (record: Kindergarten) => boolean {
  const keys = new Set(closedCentres.map(({fields}) => fields.district + fields.name));
  return ({district, name}) => keys.has(district + name);
}
