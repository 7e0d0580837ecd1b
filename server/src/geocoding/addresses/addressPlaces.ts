import {sql} from 'kysely';

import type {Queries} from '../../database/connection';
import {REGIONS} from '../../regions/regions';
import {type AddressPoint, deriveAreaPlaces} from '../places/derivePlaces';
import {replacePlaces} from '../places/replacePlaces';
import type {Place} from '../tables';

/** Makes the areas, roads and named buildings of one province's stored addresses searchable. */
export async function replaceAddressPlaces(
  transaction: Queries,
  regionCode: string,
): Promise<void> {
  const districts = REGIONS.filter(region => region.regionCode === regionCode).map(
    ({district}) => district,
  );
  const areas = deriveAreaPlaces(await loadAddressPoints(transaction, districts));
  const buildings = await loadBuildings(transaction, districts);
  await replacePlaces(transaction, {source: 'addresses', regionCode}, [...areas, ...buildings]);
}

async function loadAddressPoints(
  transaction: Queries,
  districts: string[],
): Promise<AddressPoint[]> {
  const {rows} = await sql<AddressPoint>`
    select
      district, neighbourhood,
      case kind when 'lot' then name else '' end as village,
      case kind when 'road' then name else '' end as road,
      avg(lat) as lat, avg(lng) as lng, count(*)::integer as point_count
    from address
    where district = any(${districts}) and neighbourhood <> ''
    group by district, neighbourhood, name, kind
    order by district, neighbourhood, name, kind
  `.execute(transaction);
  return rows;
}

/** A name that several addresses of a neighbourhood share takes the entrance of the first. */
async function loadBuildings(transaction: Queries, districts: string[]): Promise<Place[]> {
  const {rows} = await sql<Place>`
    select distinct on (building_name, district, neighbourhood)
      case when is_apartment then 'apartment' else 'building' end as kind,
      district, neighbourhood, building_name as name, array[]::text[] as aliases,
      lat, lng, 1 as point_count
    from address
    where district = any(${districts}) and kind = 'road' and length(building_name) > 1
    order by building_name, district, neighbourhood, is_apartment desc, entrance_key
  `.execute(transaction);
  return rows;
}
