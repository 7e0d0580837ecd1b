import {type Kysely, sql} from 'kysely';

export async function up(queries: Kysely<unknown>): Promise<void> {
  await sql`
    create table feedback (
      id integer generated always as identity primary key,
      text text not null,
      created_at timestamptz not null
    );
  `.execute(queries);
}
