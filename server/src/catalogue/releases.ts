import {chunk, isEqual, keyBy} from 'es-toolkit';
import {sql} from 'kysely';

import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import type {Database, Queries} from '../database/connection';

const INSERT_BATCH_SIZE = 1000;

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
 * inside one transaction and must not mutate them. Returns false if the records are unchanged.
 */
export function publishRelease(
  database: Database,
  description: string,
  buildNext: (current: Kindergarten[], transaction: Queries) => Promise<Kindergarten[]>,
): Promise<boolean> {
  return database.queries.transaction().execute(async transaction => {
    // Blocks other writers and no reader.
    await sql`lock table release in exclusive mode`.execute(transaction);
    const current = (await loadActiveRelease(transaction))?.kindergartens ?? [];
    const next = await buildNext(current, transaction);
    if (isEqual(indexById(current), indexById(next))) return false;

    const {id: releaseId} = await transaction
      .insertInto('release')
      .values({description})
      .returning('id')
      .executeTakeFirstOrThrow();
    for (const batch of chunk(next, INSERT_BATCH_SIZE)) {
      const rows = batch.map(record => ({
        releaseId,
        kindergartenId: record.id,
        record: JSON.stringify(record),
      }));
      await transaction.insertInto('releaseKindergarten').values(rows).execute();
    }
    return true;
  });
}

function indexById(kindergartens: Kindergarten[]): Record<string, Kindergarten> {
  return keyBy(kindergartens, ({id}) => id);
}
