import {type Kysely, sql} from 'kysely';

export async function up(queries: Kysely<unknown>): Promise<void> {
  await sql`
    create table kindergarten_identity (
      id text primary key,
      official_code text unique,
      keys text[] not null
    );
  `.execute(queries);
}
