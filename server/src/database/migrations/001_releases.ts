import {type Kysely, sql} from 'kysely';

export async function up(queries: Kysely<unknown>): Promise<void> {
  await sql`
    create table release (
      id integer generated always as identity primary key,
      description text not null,
      created_at timestamptz not null default now()
    );

    create table release_kindergarten (
      release_id integer not null references release on delete cascade,
      kindergarten_id text not null,
      record jsonb not null,
      primary key (release_id, kindergarten_id)
    );
  `.execute(queries);
}
