import type {Database} from '../../database/connection';
import {PARTIAL_NAME_TIER, TIER_BY_KIND} from '../places/placeKeys';
import type {FoundPlace} from '../tables';
import {listPlaceLookups, MAX_LOOKUP_COUNT} from './placeLookups';

const KEYS_PER_TIER = 24;
const MAX_PLACE_COUNT = 24;

// The lowest score ranks first.
const TIER_SCORE = 10;
const EXACT_MATCH_SCORE = -25;
const MAX_LENGTH_SCORE = 9;
/** Breaks ties: the capital area, then the metropolitan cities, then every other province. */
const REGION_CODE_ORDER = '{11,41,28,26,27,30,12,31,36}';

// Each lookup reads a bounded number of keys from each tier, so a prefix that a million names
// share costs no more than a rare one. An exact match sorts first in its range and is always read.
const FIND_PLACES_SQL = `
  with lookup as (
    select *, key || chr(1114111) as end_key
    from json_to_recordset($1) as fields(
      key text, "regionCode" text, districts text[], "firstTier" integer, penalty integer
    )
    limit ${MAX_LOOKUP_COUNT}
  ), best as (
    select
      found.place_id,
      array_position('${REGION_CODE_ORDER}', found.region_code) as region_rank,
      min(lookup.penalty + tiers.tier * ${TIER_SCORE} + case
        when found.key = lookup.key then ${EXACT_MATCH_SCORE}
        else least((length(found.key) - length(lookup.key)) / 2, ${MAX_LENGTH_SCORE})
      end) as score
    from lookup
    join generate_series(0, ${PARTIAL_NAME_TIER}) as tiers(tier)
      on tiers.tier >= lookup."firstTier"
      and (lookup.key <> '' or tiers.tier = ${TIER_BY_KIND.region})
    cross join lateral (
      (
        select key, region_code, place_id from place_key
        where lookup."regionCode" is null
          and tier = tiers.tier and key >= lookup.key and key < lookup.end_key
        order by key, region_code
        limit ${KEYS_PER_TIER}
      ) union all (
        select key, region_code, place_id from place_key
        where region_code = lookup."regionCode"
          and tier = tiers.tier and key >= lookup.key and key < lookup.end_key
          and (lookup.districts is null or district = any(lookup.districts))
        order by key
        limit ${KEYS_PER_TIER}
      )
    ) as found
    group by found.place_id, found.region_code
    order by score, region_rank, found.place_id
    limit ${MAX_PLACE_COUNT}
  )
  select source, kind, district, neighbourhood, name, lat, lng, point_count as "pointCount"
  from best join place on place.id = best.place_id
  order by
    best.score,
    (kind = 'region' and district not like '% %') desc, -- 광주 is the province before 경기 광주시
    best.region_rank, length(name), point_count desc, best.place_id
`;

/** Returns the places whose name starts with one of `texts`, best first. Sources can repeat one. */
export async function findPlaces({pool}: Database, texts: string[]): Promise<FoundPlace[]> {
  const lookups = listPlaceLookups(texts);
  if (lookups.length === 0) return [];
  const {rows} = await pool.query<FoundPlace>({
    name: 'find-places',
    text: FIND_PLACES_SQL,
    values: [JSON.stringify(lookups)],
  });
  return rows;
}
