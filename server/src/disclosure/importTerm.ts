import {compact, partition} from 'es-toolkit';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';
import {hasCoordinates} from '@naranhi/core/rules/distance';

import {
  assignIds,
  loadIdentities,
  matchIdentities,
  type StoredIdentity,
} from '../catalogue/identities';
import {placeKindergartens} from '../catalogue/placement';
import {publishRelease} from '../catalogue/releases';
import {assertFewRemovals} from '../catalogue/removalGuard';
import {type Clock, getKoreanDate} from '../clock';
import type {Database, Queries} from '../database/connection';
import {OperatorError} from '../operatorError';
import type {ReportProgress} from '../progress';
import {applyGeneral} from './applyGeneral';
import {applySections} from './applySections';
import {buildAddressKey} from './identityKeys';
import {assertFewLosses} from './lossGuard';
import {type Disclosure, type DisclosureSource, parseDisclosure} from './parseDisclosure';
import type {ImportCounts, ImportReport} from './report';
import {assertNoNewerDataReplaced} from './termGuard';

export interface ImportTermOptions extends DisclosureSource {
  /** Keeps the kindergartens that the tables do not list. */
  partial?: boolean;
  /** Allows many removals or cleared values, and older records in place of newer ones. */
  force?: boolean;
  clock: Clock;
  reportProgress?: ReportProgress;
}

/** Publishes a term in one transaction. Home-based centres and vacancy reports are unaffected. */
export async function importTerm(
  database: Database,
  options: ImportTermOptions,
): Promise<ImportReport> {
  const {term, partial, force, clock, reportProgress} = options;
  const currentYear = getKoreanDate(clock()).slice(0, 4);
  if (term > `${currentYear}-2`) throw new OperatorError(`Term ${term} is in a future year.`);

  const disclosure = await parseDisclosure(options);
  const {rowCounts} = disclosure;
  const requiredCounts = partial ? Object.values(rowCounts) : [rowCounts.general];
  if (requiredCounts.every(count => !count)) throw createNoRowsError(disclosure, partial);

  let counts: ImportCounts = {loadedCount: 0, addedCount: 0, placedCount: 0, removedCount: 0};
  const description = partial ? `Term ${term} (partial)` : `Term ${term}`;
  reportProgress?.('Matching kindergartens', 0, 2);
  const isChanged = await publishRelease(database, description, async (records, transaction) => {
    const [homeCentres, current] = partition(records, ({type}) => type === 'home');
    const {next, ...mergeCounts} = await mergeDisclosure(transaction, current, disclosure, options);
    if (!force) {
      assertNoNewerDataReplaced(current, next, term);
      assertFewRemovals(current, next);
      assertFewLosses(current, next);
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
    applyGeneral(currentById.get(id), {id, officialCode, dataTerm: term, updatedAt, ...fields}),
  );

  const listedIds = new Set(listed.map(({id}) => id));
  const unlisted = current.filter(({id}) => !listedIds.has(id));
  const unlistedIdentities = await loadRecordIdentities(transaction, unlisted);
  const incompleteMatches = matchIdentities(unlistedIdentities, disclosure.incomplete);
  const incompleteIds = new Set(incompleteMatches.map(match => match?.id));
  const [retained, removed] = partition(unlisted, ({id}) => partial || incompleteIds.has(id));

  const {kindergartens, warnings} = await placeKindergartens(
    transaction,
    listed,
    retained,
    current,
  );
  disclosure.findings.warnings = warnings.concat(disclosure.findings.warnings);

  // The retained records are copied because they belong to the active release.
  const next = [...kindergartens, ...retained.map(record => ({...record}))];
  applySections(disclosure, {
    kindergartens: next,
    identities: [...entries.map(({id, identity}) => ({id, ...identity})), ...unlistedIdentities],
    listedIds,
    updatedAt,
  });

  return {
    next,
    loadedCount: listed.length,
    addedCount: listed.filter(({id}) => !currentById.has(id)).length,
    placedCount: kindergartens.filter(hasCoordinates).length,
    removedCount: removed.length,
  };
}

/** Adds each record's own name and address, because a rollback does not restore stored keys. */
async function loadRecordIdentities(
  queries: Queries,
  records: Kindergarten[],
): Promise<StoredIdentity[]> {
  const addressKeysById = new Map(records.map(record => [record.id, buildAddressKey(record)]));
  const identities = await loadIdentities(queries, [...addressKeysById.keys()]);
  return identities.map(identity => ({
    ...identity,
    keys: compact([...identity.keys, addressKeysById.get(identity.id)]),
  }));
}

function createNoRowsError({term, findings}: Disclosure, partial = false): OperatorError {
  const [skipped] = findings.skipped;
  const cause = skipped ? ` Skipped ${skipped.subject}: ${skipped.reason}.` : '';
  const summary = partial
    ? `No rows for ${term} in any dataset.`
    : `No rows for ${term} in the general dataset (일반 현황), which is required without --partial.`;
  return new OperatorError(summary + cause);
}
