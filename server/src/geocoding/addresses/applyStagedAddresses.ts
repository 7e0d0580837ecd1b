import {sql} from 'kysely';

import type {Queries} from '../../database/connection';
import {DIVIDED_DISTRICTS} from '../../regions/provinces';
import type {Address} from '../tables';
import {ABOLISHED_CODE} from './parseAddressLine';

/** A full file with fewer of a district's addresses than this share is an extract, or truncated. */
const MIN_REPLACEMENT_RATIO = 0.95;

// Names identify an address, because its codes change when districts are reorganised.
const LOCAL_KEY = sql`name_key, number, number_prefix, neighbourhood, kind`;
const ADDRESS_KEY = sql`${LOCAL_KEY}, district`;

export interface AppliedChanges {
  storedCount: number;
  abolishedCount: number;
  /** Entrances without coordinates, or lots whose entrance is not stored. */
  unlocatedCount: number;
  /** Districts of which a full file held too little to replace the stored addresses. */
  mergedDistricts: string[];
}

/** Applies the staged lines of one kind. Roads go first, because lots take their coordinates. */
export async function applyStagedAddresses(
  transaction: Queries,
  kind: Address['kind'],
): Promise<AppliedChanges> {
  if (kind === 'lot') await locateStagedLots(transaction);
  const mergedDistricts = await deleteReplacedDistricts(transaction, kind);

  const effectiveLines = sql`
    select * from staged_address
    where kind = ${kind} and (lat is not null or change_code = ${ABOLISHED_CODE})
  `;
  await sql`
    delete from address
    where (${ADDRESS_KEY}) in (select ${ADDRESS_KEY} from (${effectiveLines}) as line)
  `.execute(transaction);
  // An older file can have stored the same address under a divided district's former name.
  await sql`
    delete from address
    where district = any(${Object.keys(DIVIDED_DISTRICTS)})
      and (${LOCAL_KEY}) in (
        select ${LOCAL_KEY} from (${effectiveLines}) as line
        where district = any(${Object.values(DIVIDED_DISTRICTS).flatMap(Object.keys)})
      )
  `.execute(transaction);
  // A change overrides a full file, and a later line an earlier one.
  const {numAffectedRows} = await sql`
    insert into address (${ADDRESS_KEY}, name, building_name, is_apartment, entrance_key, lat, lng)
    select ${ADDRESS_KEY}, name, building_name, is_apartment, entrance_key, lat, lng
    from (
      select distinct on (${ADDRESS_KEY}) * from (${effectiveLines}) as line
      order by ${ADDRESS_KEY}, change_code = '', line_index desc
    ) as last_line
    where change_code <> ${ABOLISHED_CODE}
  `.execute(transaction);

  return {
    storedCount: Number(numAffectedRows),
    mergedDistricts,
    ...(await countUnstoredLines(transaction, kind)),
  };
}

export async function listStagedDistricts(transaction: Queries): Promise<string[]> {
  const {rows} = await sql<{
    district: string;
  }>`select distinct district from staged_address`.execute(transaction);
  return rows.map(({district}) => district);
}

async function locateStagedLots(transaction: Queries): Promise<void> {
  await sql`
    update staged_address as lot
    set lat = entrance.lat, lng = entrance.lng, building_name = entrance.building_name
    from address as entrance
    where lot.kind = 'lot' and entrance.kind = 'road' and entrance.entrance_key = lot.entrance_key
  `.execute(transaction);
}

/** Empties each district that a full file covers. Returns those that it covers only in part. */
async function deleteReplacedDistricts(
  transaction: Queries,
  kind: Address['kind'],
): Promise<string[]> {
  const {rows} = await sql<{district: string}>`
    with coverage as (
      select district, staged.count >= stored.count * ${MIN_REPLACEMENT_RATIO}::real as is_complete
      from (
        select district, count(*) from staged_address
        where kind = ${kind} and change_code = '' and lat is not null group by district
      ) as staged
      join (select district, count(*) from address where kind = ${kind} group by district) as stored
        using (district)
    ), deletion as (
      delete from address
      where kind = ${kind} and district in (select district from coverage where is_complete)
    )
    select district from coverage where not is_complete order by district
  `.execute(transaction);
  return rows.map(({district}) => district);
}

async function countUnstoredLines(
  transaction: Queries,
  kind: Address['kind'],
): Promise<Pick<AppliedChanges, 'abolishedCount' | 'unlocatedCount'>> {
  const {rows} = await sql<{isAbolished: boolean; lineCount: number}>`
    select change_code = ${ABOLISHED_CODE} as is_abolished, count(*)::integer as line_count
    from staged_address
    where kind = ${kind} and (lat is null or change_code = ${ABOLISHED_CODE})
    group by is_abolished
  `.execute(transaction);
  return {
    abolishedCount: rows.find(row => row.isAbolished)?.lineCount ?? 0,
    unlocatedCount: rows.find(row => !row.isAbolished)?.lineCount ?? 0,
  };
}
