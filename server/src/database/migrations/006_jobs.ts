import {type Kysely, sql} from 'kysely';

export async function up(queries: Kysely<unknown>): Promise<void> {
  await sql`
    create table job_run (
      name text primary key,
      started_at timestamptz not null,
      finished_at timestamptz,
      error text
    );

    create table last_refresh (digest text primary key);
  `.execute(queries);
}
