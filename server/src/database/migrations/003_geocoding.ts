import {type Kysely, sql} from 'kysely';

// Keys have the "C" collation, so that prefix ranges work under every database locale.
export async function up(queries: Kysely<unknown>): Promise<void> {
  await sql`
    create table address (
      lat double precision not null,
      lng double precision not null,
      is_apartment boolean not null,
      kind text collate "C" not null,
      district text collate "C" not null,
      neighbourhood text collate "C" not null,
      name text collate "C" not null,
      name_key text collate "C" not null,
      number_prefix text collate "C" not null,
      number text collate "C" not null,
      building_name text collate "C" not null,
      entrance_key text collate "C" not null,
      primary key (name_key, number, number_prefix, district, neighbourhood, kind)
    );

    create table place (
      id bigserial primary key,
      source text not null,
      region_code text collate "C" not null,
      kind text not null,
      district text not null,
      neighbourhood text not null,
      name text collate "C" not null,
      aliases text[] not null,
      lat double precision not null,
      lng double precision not null,
      point_count integer not null
    );

    -- place_id has no foreign key, which would need a third index. Keys are written and deleted
    -- together with their places.
    create table place_key (
      place_id bigint not null,
      tier integer not null,
      source text not null,
      region_code text collate "C" not null,
      district text collate "C" not null,
      key text collate "C" not null
    );
    create index on place_key (tier, key, region_code) include (place_id);
    create index on place_key (region_code, tier, key) include (district, place_id);
  `.execute(queries);
}
