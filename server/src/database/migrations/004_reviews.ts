import {type Kysely, sql} from 'kysely';

// kindergarten_id has no foreign key: ids are stable across releases, and releases are deleted.
export async function up(queries: Kysely<unknown>): Promise<void> {
  await sql`
    create table review (
      id bigint generated always as identity primary key,
      kindergarten_id text not null,
      url text not null,
      provider text not null,
      source_type text not null,
      source_name text not null,
      title text not null,
      snippet text not null,
      posted_at date,
      ad_score double precision not null check (ad_score between 0 and 1),
      seen_at timestamptz not null,
      unique (kindergarten_id, url)
    );

    create table hidden_review (
      url text primary key
    );

    create table review_search (
      provider text not null,
      kindergarten_id text not null,
      source_type text not null,
      attempted_at timestamptz not null,
      succeeded_at timestamptz,
      primary key (provider, kindergarten_id, source_type)
    );

    create table review_provider_usage (
      provider text not null,
      day date not null,
      call_count integer not null,
      primary key (provider, day)
    );
  `.execute(queries);
}
