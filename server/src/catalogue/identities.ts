import {chunk, isEqual, maxBy, uniq} from 'es-toolkit';
import {sql} from 'kysely';

import type {Queries} from '../database/connection';

const FIRST_ID_NUMBER = 1001;
const UPSERT_BATCH_SIZE = 200;
const OFFICIAL_CODE_SCORE = Number.MAX_SAFE_INTEGER;
const NO_IDENTITIES: readonly StoredIdentity[] = [];

/** The evidence by which a row is recognised in another file or term. */
export interface Identity {
  officialCode: string | null;
  /** Each key is enough for a match by itself. More shared keys make a better match. */
  keys: string[];
  /** The keys that this row looks up, if they differ from the `keys` that find it. Not stored. */
  searchKeys?: string[];
}

export interface StoredIdentity extends Identity {
  id: string;
}

interface Candidate {
  index: number;
  match: StoredIdentity;
  score: number;
}

/** Loads the identities of `ids`, or all of them. */
export function loadIdentities(queries: Queries, ids?: string[]): Promise<StoredIdentity[]> {
  const query = queries.selectFrom('kindergartenIdentity').selectAll().orderBy('id');
  return (ids ? query.where(sql<boolean>`id = any(${ids})`) : query).execute();
}

/**
 * Returns `entries` with the id and official code that each is known by, or with a new id, and
 * stores their latest keys. Call it inside `publishRelease`, whose lock serialises the allocation.
 */
export async function assignIds<T extends {identity: Identity}>(
  transaction: Queries,
  entries: readonly T[],
): Promise<(T & Pick<StoredIdentity, 'id' | 'officialCode'>)[]> {
  const stored = await loadIdentities(transaction);
  const matches = matchIdentities(stored, entries);
  // Identities are never deleted, so their count gives the next unused number.
  let nextIdNumber = FIRST_ID_NUMBER + stored.length;
  const changed: StoredIdentity[] = [];

  const identifiedEntries = entries.map((entry, index) => {
    const match = matches[index];
    const id = match?.id ?? `K${nextIdNumber++}`;
    const officialCode = entry.identity.officialCode ?? match?.officialCode ?? null;
    const identity = {id, officialCode, keys: entry.identity.keys};
    if (!isEqual(identity, match)) changed.push(identity);
    return {id, officialCode, ...entry};
  });
  await saveIdentities(transaction, changed);
  return identifiedEntries;
}

/** Pairs `entries` one-to-one with `stored`, best matches first. */
export function matchIdentities(
  stored: readonly StoredIdentity[],
  entries: readonly {identity: Identity}[],
): (StoredIdentity | undefined)[] {
  const candidates = findCandidates(stored, entries).flat();
  const matches = new Array<StoredIdentity | undefined>(entries.length).fill(undefined);
  const matchedIds = new Set<string>();
  for (const {index, match} of candidates.sort((a, b) => b.score - a.score)) {
    if (matches[index] || matchedIds.has(match.id)) continue;
    matches[index] = match;
    matchedIds.add(match.id);
  }
  return matches;
}

/** Returns the best match of each entry. Several entries can have the same match. */
export function findBestMatches(
  stored: readonly StoredIdentity[],
  entries: readonly {identity: Identity}[],
): (StoredIdentity | undefined)[] {
  return findCandidates(stored, entries).map(
    candidates => maxBy(candidates, ({score}) => score)?.match,
  );
}

/**
 * Scores the possible matches of each entry: by official code, else by the number of shared keys.
 * Two different official codes never match.
 */
function findCandidates(
  stored: readonly StoredIdentity[],
  entries: readonly {identity: Identity}[],
): Candidate[][] {
  const storedByCode = new Map(
    stored
      .filter(({officialCode}) => officialCode)
      .map(identity => [identity.officialCode, identity]),
  );
  const storedByKey = indexBySearchedKey(stored, entries);
  return entries.map(({identity}, index) => {
    const {officialCode, searchKeys: keys = identity.keys} = identity;
    const codeMatch = officialCode && storedByCode.get(officialCode);
    if (codeMatch) return [{index, match: codeMatch, score: OFFICIAL_CODE_SCORE}];
    return uniq(keys.flatMap(key => storedByKey.get(key) ?? []))
      .filter(match => !officialCode || !match.officialCode)
      .map(match => ({index, match, score: keys.filter(key => match.keys.includes(key)).length}));
  });
}

/** Omits the keys that no entry looks up, which are most of them when `entries` are section rows. */
function indexBySearchedKey(
  stored: readonly StoredIdentity[],
  entries: readonly {identity: Identity}[],
): Map<string, readonly StoredIdentity[]> {
  const storedByKey = new Map<string, readonly StoredIdentity[]>();
  for (const {identity} of entries) {
    for (const key of identity.searchKeys ?? identity.keys) storedByKey.set(key, NO_IDENTITIES);
  }
  for (const identity of stored) {
    for (const key of identity.keys) {
      const identities = storedByKey.get(key);
      if (identities) storedByKey.set(key, identities.concat(identity));
    }
  }
  return storedByKey;
}

async function saveIdentities(transaction: Queries, identities: StoredIdentity[]): Promise<void> {
  for (const batch of chunk(identities, UPSERT_BATCH_SIZE)) {
    await transaction
      .insertInto('kindergartenIdentity')
      .values(batch)
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(({ref}) => ({
          officialCode: ref('excluded.officialCode'),
          keys: ref('excluded.keys'),
        })),
      )
      .execute();
  }
}
