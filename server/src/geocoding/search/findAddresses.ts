import {orderBy, range} from 'es-toolkit';

import {doDistrictsOverlap, findRegionPrefixes} from '../../regions/regions';
import type {NumberedAddress} from '../addressText';
import {getNeighbourhoodStem, joinWords, removeAreaNumber} from '../spellings';
import type {FoundAddress} from '../tables';

const MAX_NAME_LENGTH = 20;
const AREA_ENDING = /.[시도군구읍면동리가]$/;

// The subquery hides the array from the planner, which then keeps one plan for every call.
const FIND_ADDRESSES_SQL = `
  select
    kind, district, neighbourhood, name, name_key as "nameKey", number_prefix as "numberPrefix",
    number, building_name as "buildingName", lat, lng
  from address
  where name_key = any((select $1::text[])::text[]) and number = $2
  order by entrance_key
`;

/** The pool, which prepares the named statement, or an adapter for a transaction. */
export interface AddressClient {
  query: (statement: {
    name: string;
    text: string;
    values: unknown[];
  }) => Promise<{rows: FoundAddress[]}>;
}

interface AddressMatch {
  address: FoundAddress;
  /** The number of characters before the name that are neither its region nor its neighbourhood. */
  unmatchedLength: number;
  /** Whether the name starts where a typed word does. */
  startsWord: boolean;
}

interface Reading {
  /** The compact text before the name. */
  qualifier: string;
  startsWord: boolean;
}

/**
 * Returns the addresses with the typed number that fit the text before it best. Spaces do not show
 * where a name starts, so each ending of that text is looked up.
 */
export async function findAddresses(
  client: AddressClient,
  typed: NumberedAddress,
): Promise<AddressMatch[]> {
  const readingByNameKey = listReadings(typed.head);
  const {rows: addresses} = await client.query({
    name: 'find-addresses',
    text: FIND_ADDRESSES_SQL,
    values: [[...readingByNameKey.keys()], typed.number],
  });

  const matches = addresses.flatMap(address => {
    const reading = readingByNameKey.get(address.nameKey);
    if (!reading || !allowsPrefix(address, typed)) return [];
    const {qualifier, startsWord} = reading;
    const unmatchedText = removeMatchingAreas(qualifier, address);
    // 남중앙로 ends with 중앙로 but is another road.
    const isWholeName = startsWord || unmatchedText === '' || AREA_ENDING.test(unmatchedText);
    return isWholeName ? [{address, startsWord, unmatchedLength: unmatchedText.length}] : [];
  });

  const bestLength = Math.min(...matches.map(({unmatchedLength}) => unmatchedLength));
  return orderBy(
    matches.filter(({unmatchedLength}) => unmatchedLength === bestLength),
    ['startsWord', ({address}) => address.numberPrefix === typed.numberPrefix],
    ['desc', 'desc'],
  );
}

/** Splits `head` before each of its endings, with and without the number of 상계1동. */
function listReadings(head: string): Map<string, Reading> {
  const {compactWords, boundaries} = joinWords(head);
  const readingByNameKey = new Map<string, Reading>();
  for (const text of [removeAreaNumber(compactWords), compactWords]) {
    for (const index of range(Math.max(0, text.length - MAX_NAME_LENGTH), text.length - 1)) {
      readingByNameKey.set(text.slice(index), {
        qualifier: text.slice(0, index),
        startsWord: boundaries.includes(index),
      });
    }
  }
  return readingByNameKey;
}

/** People leave out 지하, but a lot with 산 and the lot without it are far apart. */
function allowsPrefix(address: FoundAddress, {numberPrefix}: NumberedAddress): boolean {
  return address.numberPrefix === numberPrefix || (address.kind === 'road' && numberPrefix === '');
}

function removeMatchingAreas(qualifier: string, address: FoundAddress): string {
  const remainders = findRegionPrefixes(qualifier)
    .filter(({regions}) =>
      regions.some(({district}) => doDistrictsOverlap(district, address.district)),
    )
    .map(({length}) => qualifier.slice(length));
  const stem = getNeighbourhoodStem(address.neighbourhood);
  const isMatch = [...remainders, qualifier].some(text => getNeighbourhoodStem(text) === stem);
  return isMatch ? '' : (remainders[0] ?? qualifier);
}
