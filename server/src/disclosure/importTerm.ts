import {partition} from 'es-toolkit';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';
import {hasCoordinates} from '@naranhi/core/rules/distance';

import {assignIds, createIdentityMatcher, loadIdentities} from '../catalogue/identities';
import {placeKindergartens} from '../catalogue/placement';
import {publishRelease} from '../catalogue/releases';
import {assertFewRemovals} from '../catalogue/removalGuard';
import type {Clock} from '../clock';
import type {Database, Queries} from '../database/connection';
import {OperatorError} from '../operatorError';
import type {ReportProgress} from '../progress';
import {applyGeneral} from './applyGeneral';
import {applySections} from './applySections';
import {type Disclosure, type DisclosureSource, parseDisclosure} from './parseDisclosure';
import type {ImportCounts, ImportReport} from './report';
import {assertNoNewerDataReplaced} from './termGuard';

export interface ImportTermOptions extends DisclosureSource {
  /** Keeps the kindergartens that the tables do not list. */
  partial?: boolean;
  /** Allows many removals, and older records in place of newer ones. */
  force?: boolean;
  clock: Clock;
  reportProgress?: ReportProgress;
}

/** Publishes a term in one transaction. Home-based centres and vacancy reports are unaffected. */
export async function importTerm(
  database: Database,
  options: ImportTermOptions,
): Promise<ImportReport> {
  const {term, partial, force, reportProgress} = options;
  const disclosure = await parseDisclosure(options);
  const rowCounts = countRows(disclosure);
  const requiredCounts = partial ? Object.values(rowCounts) : [rowCounts.general];
  if (requiredCounts.every(count => count === 0)) throw createNoRowsError(disclosure);

  let counts: ImportCounts = {loadedCount: 0, addedCount: 0, placedCount: 0, removedCount: 0};
  const description = partial ? `Term ${term} (partial)` : `Term ${term}`;
  reportProgress?.('Matching kindergartens', 0, 2);
  const isChanged = await publishRelease(database, description, async (records, transaction) => {
    const [homeCentres, current] = partition(records, ({type}) => type === 'home');
    const {next, ...mergeCounts} = await mergeDisclosure(transaction, current, disclosure, options);
    if (!force) {
      assertNoNewerDataReplaced(current, next, term);
      assertFewRemovals(current, next);
    }
    counts = mergeCounts;
    reportProgress?.('Saving the release', 1, 2);
    return [...next, ...homeCentres];
  });
  return {term, ...counts, rowCounts, ...disclosure.findings, isChanged};
}

async function mergeDisclosure(
  transaction: Queries,
  current: Kindergarten[],
  disclosure: Disclosure,
  {term, partial, clock}: ImportTermOptions,
): Promise<ImportCounts & {next: Kindergarten[]}> {
  const updatedAt = clock().toISOString();
  const currentById = new Map(current.map(record => [record.id, record]));
  const entries = await assignIds(transaction, disclosure.general);
  const listed = entries.map(({id, officialCode, fields}) =>
    applyGeneral(currentById.get(id), {...fields, id, officialCode, dataTerm: term, updatedAt}),
  );

  const identities = await loadIdentities(transaction);
  const incompleteMatches = createIdentityMatcher(identities)(disclosure.incomplete);
  const incompleteIds = new Set(incompleteMatches.map(match => match?.id));
  const listedIds = new Set(listed.map(({id}) => id));
  const [retained, removed] = partition(
    current.filter(({id}) => !listedIds.has(id)),
    ({id}) => partial || incompleteIds.has(id),
  );

  const {kindergartens, doubted} = await placeKindergartens(transaction, listed, retained);
  disclosure.findings.doubted = doubted.concat(disclosure.findings.doubted);

  return {
    next: applySections(disclosure, {
      kindergartens: [...kindergartens, ...retained],
      identities,
      listedIds,
      updatedAt,
    }),
    loadedCount: listed.length,
    addedCount: listed.filter(({id}) => !currentById.has(id)).length,
    placedCount: kindergartens.filter(hasCoordinates).length,
    removedCount: removed.length,
  };
}

function countRows({general, sections}: Disclosure): ImportReport['rowCounts'] {
  const rowCounts: ImportReport['rowCounts'] = {general: general.length};
  for (const [section, {entries}] of sections) rowCounts[section] = entries.length;
  return rowCounts;
}

function createNoRowsError({term, findings}: Disclosure): OperatorError {
  const [firstSkipped] = findings.skipped;
  const detail = firstSkipped
    ? `Skipped ${firstSkipped.subject}: ${firstSkipped.reason}.`
    : 'Pass --partial to update other datasets alone.';
  return new OperatorError(`No row of the general dataset (일반 현황) for ${term}. ${detail}`);
}
