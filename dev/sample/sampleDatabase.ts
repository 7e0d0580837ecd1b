import {sql} from 'kysely';

import type {Queries} from '../../server/src/database/connection';

const WRITER_APPLICATION_NAME = 'naranhi_sample';
const DATA_TABLES = ['release', 'address', 'place', 'review'] as const;

/** Returns a URL whose connections may write to a database that is reserved for the sample. */
export function buildSampleWriterUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.searchParams.set('application_name', WRITER_APPLICATION_NAME);
  return url.href;
}

/**
 * Reserves an empty database for fictional data: from then on, triggers reject every import except
 * through `buildSampleWriterUrl`. Returns false, and changes nothing, if it holds real data.
 */
export function reserveForSample(queries: Queries): Promise<boolean> {
  return queries.transaction().execute(async transaction => {
    // Waits for an import in progress, and for another caller.
    const tables = sql.join(DATA_TABLES.map(table => sql.table(table)));
    await sql`lock table ${tables} in exclusive mode`.execute(transaction);
    const schemas = await transaction.introspection.getSchemas();
    if (schemas.some(({name}) => name === 'sample')) return true;
    for (const table of DATA_TABLES) {
      if (await transaction.selectFrom(table).selectAll().limit(1).executeTakeFirst()) return false;
    }

    await sql`
      create schema sample;
      create table sample.completed_load (completed_at timestamptz not null default now());
      create function sample.reject_import() returns trigger language plpgsql as $$
      begin
        raise read_only_sql_transaction
          using message = 'this database holds the fictional sample and accepts no other data';
      end $$;
    `.execute(transaction);
    for (const table of DATA_TABLES) {
      await sql`
        create trigger reject_import before insert on ${sql.table(table)}
        when (current_setting('application_name') <> ${sql.lit(WRITER_APPLICATION_NAME)})
        execute function sample.reject_import()
      `.execute(transaction);
    }
    return true;
  });
}

export async function isSampleComplete(queries: Queries): Promise<boolean> {
  const {rows} = await sql`select from sample.completed_load`.execute(queries);
  return rows.length > 0;
}

export async function markSampleComplete(queries: Queries): Promise<void> {
  await sql`insert into sample.completed_load default values`.execute(queries);
}
