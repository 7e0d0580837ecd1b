import {chunk} from 'es-toolkit';
import {sql} from 'kysely';

import type {Queries} from '../../database/connection';
import {findProvince} from '../../regions/regions';
import type {Place, PlaceSource} from '../tables';
import {listPlaceKeys} from './placeKeys';

const INSERT_BATCH_SIZE = 2000;

/** Replaces the places of `source`: all of them, or those in the province `regionCode`. */
export async function replacePlaces(
  transaction: Queries,
  {source, regionCode}: {source: PlaceSource; regionCode?: string},
  places: Place[],
): Promise<void> {
  for (const table of ['placeKey', 'place'] as const) {
    const deletion = transaction.deleteFrom(table).where('source', '=', source);
    await (regionCode ? deletion.where('regionCode', '=', regionCode) : deletion).execute();
  }

  await sql`create temporary table staged_place_key (like place_key)`.execute(transaction);
  for (const batch of chunk(places, INSERT_BATCH_SIZE)) {
    await insertPlaces(transaction, source, batch);
  }
  // In key order, the indexes fill sequentially, and a concurrent search that has to skip these
  // uncommitted rows reads few pages.
  await sql`
    insert into place_key select * from staged_place_key order by tier, key;
    drop table staged_place_key;
  `.execute(transaction);
}

/** Index-only scans of the keys need an up-to-date visibility map. Call it after the commit. */
export async function vacuumPlaces(queries: Queries): Promise<void> {
  await sql`vacuum analyze place, place_key`.execute(queries);
}

async function insertPlaces(
  transaction: Queries,
  source: PlaceSource,
  places: Place[],
): Promise<void> {
  const rows = places.map(place => ({
    ...place,
    regionCode: findProvince(place.district)?.regionCode ?? '',
    keys: listPlaceKeys(place),
  }));
  await sql`
    with input as (
      select nextval('place_id_seq') as id, *
      from json_to_recordset(${JSON.stringify(rows)}) as fields(
        "regionCode" text, kind text, district text, neighbourhood text, name text, aliases text[],
        lat double precision, lng double precision, "pointCount" integer, keys json
      )
    ), inserted_place as (
      insert into place
        (id, source, region_code, kind, district, neighbourhood, name, aliases, lat, lng, point_count)
      select
        id, ${source}, "regionCode", kind, district, neighbourhood, name, aliases, lat, lng, "pointCount"
      from input
    )
    insert into staged_place_key (place_id, tier, source, region_code, district, key)
    select id, tier, ${source}, "regionCode", district, key
    from input, json_to_recordset(keys) as fields(key text, tier integer)
  `.execute(transaction);
}
