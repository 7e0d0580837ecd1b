import {chunk, isEqual} from 'es-toolkit';
import {sql} from 'kysely';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import type {Database, Queries} from '../database/connection';
import {replaceCataloguePlaces} from '../geocoding/cataloguePlaces';
import {OperatorError} from '../operatorError';

const INSERT_BATCH_SIZE = 100;
const RETAINED_RELEASE_COUNT = 10;

/** An immutable snapshot of the whole catalogue. The one with the highest id is active. */
export interface Release {
  id: number;
  kindergartens: Kindergarten[];
}

export async function getActiveReleaseId(queries: Queries): Promise<number | null> {
  const release = await queries
    .selectFrom('release')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return release?.id ?? null;
}

/** Reads in one statement, so that a concurrent import or rollback cannot mix two releases. */
export async function loadActiveRelease(queries: Queries): Promise<Release | null> {
  const rows = await queries
    .selectFrom('releaseKindergarten')
    .select(['releaseId', 'record'])
    .where('releaseId', '=', sql<number>`(select max(id) from release)`)
    .execute();
  return rows[0] ? {id: rows[0].releaseId, kindergartens: rows.map(row => row.record)} : null;
}

/**
 * The only way to change the catalogue. `buildNext` maps the active records to the next ones
 * inside one transaction and must not mutate them. A record that differs only in `updatedAt`
 * counts as unchanged and keeps the earlier value. Returns false if all records are unchanged.
 */
export function publishRelease(
  database: Database,
  description: string,
  buildNext: (current: Kindergarten[], transaction: Queries) => Promise<Kindergarten[]>,
): Promise<boolean> {
  return runWithReleaseLock(database, async transaction => {
    const current = await loadActiveRecords(transaction);
    const currentById = new Map(current.map(record => [record.id, record]));
    const next = (await buildNext(current, transaction)).map(record =>
      keepIfUnchanged(currentById.get(record.id), record),
    );
    const isUnchanged =
      next.length === current.length && next.every(record => record === currentById.get(record.id));
    if (isUnchanged) return false;

    await insertRelease(transaction, description, next);
    await replaceCataloguePlaces(transaction, next);
    await pruneReleases(transaction);
    return true;
  });
}

/** Deletes the active release and returns the descriptions of it and of its predecessor. */
export function rollBackRelease(database: Database): Promise<{removed: string; restored: string}> {
  return runWithReleaseLock(database, async transaction => {
    const [active, previous] = await transaction
      .selectFrom('release')
      .select(['id', 'description'])
      .orderBy('id', 'desc')
      .limit(2)
      .execute();
    if (!active || !previous) throw new OperatorError('There is no previous release to restore.');

    await transaction.deleteFrom('release').where('id', '=', active.id).execute();
    await replaceCataloguePlaces(transaction, await loadActiveRecords(transaction));
    return {removed: active.description, restored: previous.description};
  });
}

async function loadActiveRecords(queries: Queries): Promise<Kindergarten[]> {
  return (await loadActiveRelease(queries))?.kindergartens ?? [];
}

function runWithReleaseLock<T>(
  database: Database,
  action: (transaction: Queries) => Promise<T>,
): Promise<T> {
  return database.queries.transaction().execute(async transaction => {
    // Blocks other writers and no reader.
    await sql`lock table release in exclusive mode`.execute(transaction);
    return action(transaction);
  });
}

function keepIfUnchanged(previous: Kindergarten | undefined, next: Kindergarten): Kindergarten {
  return previous && isEqual(previous, {...next, updatedAt: previous.updatedAt}) ? previous : next;
}

async function insertRelease(
  transaction: Queries,
  description: string,
  kindergartens: Kindergarten[],
): Promise<void> {
  const {id: releaseId} = await transaction
    .insertInto('release')
    .values({description})
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const batch of chunk(kindergartens, INSERT_BATCH_SIZE)) {
    // Query parameters are collected late. As strings, they add hundreds of MB to a large import.
    const json = Buffer.from(JSON.stringify(batch));
    await sql`
      insert into release_kindergarten (release_id, kindergarten_id, record)
      select ${releaseId}, record ->> 'id', record
      from jsonb_array_elements(convert_from(${json}, 'UTF8')::jsonb) as record
    `.execute(transaction);
  }
}

async function pruneReleases(transaction: Queries): Promise<void> {
  const expiredIds = transaction
    .selectFrom('release')
    .select('id')
    .orderBy('id', 'desc')
    .offset(RETAINED_RELEASE_COUNT);
  await transaction.deleteFrom('release').where('id', 'in', expiredIds).execute();
}
