import {range} from 'es-toolkit';
import {sql} from 'kysely';

import type {Queries} from '../../database/connection';
import {compactText} from '../../hangul/keystrokes';
import {doDistrictsOverlap, findRegionPrefixes} from '../../regions/regions';
import type {NumberedAddress} from '../addressText';
import {getNeighbourhoodStem, removeAreaNumber} from '../spellings';
import type {Address} from '../tables';

const MAX_NAME_LENGTH = 20;
const AREA_ENDING = /.[시도군구읍면동리가]$/;

export interface AddressMatch {
  address: Address;
  /** The number of characters before the name that are neither its region nor its neighbourhood. */
  unmatchedLength: number;
}

/**
 * Returns the addresses with the typed number that fit the text before it best. Spaces do not show
 * where a name starts, so each ending of that text is looked up.
 */
export async function findAddresses(
  queries: Queries,
  typed: NumberedAddress,
): Promise<AddressMatch[]> {
  const head = compactText(typed.head);
  const heads = [head, removeAreaNumber(head)];
  const nameKeys = heads.flatMap(text =>
    range(2, MAX_NAME_LENGTH).map(length => text.slice(-length)),
  );
  const addresses = await queries
    .selectFrom('address')
    .selectAll()
    .where('nameKey', '=', sql<string>`any(${[...new Set(nameKeys)]})`)
    .where('number', '=', typed.number)
    .orderBy('entranceKey')
    .execute();

  const lastWord = compactText(typed.head.split(' ').at(-1) ?? '');
  const matches = addresses.flatMap(address => {
    const qualifier =
      heads.find(text => text.endsWith(address.nameKey))?.slice(0, -address.nameKey.length) ?? '';
    const unmatchedText = removeMatchingAreas(qualifier, address);
    // 남중앙로 ends with 중앙로 but is another road.
    const isWholeName =
      unmatchedText === '' || address.nameKey === lastWord || AREA_ENDING.test(unmatchedText);
    return isWholeName && allowsPrefix(address, typed)
      ? [{address, unmatchedLength: unmatchedText.length}]
      : [];
  });

  const bestLength = Math.min(...matches.map(({unmatchedLength}) => unmatchedLength));
  const hasTypedPrefix = ({address}: AddressMatch): number =>
    Number(address.numberPrefix === typed.numberPrefix);
  return matches
    .filter(({unmatchedLength}) => unmatchedLength === bestLength)
    .sort((first, second) => hasTypedPrefix(second) - hasTypedPrefix(first));
}

/** People leave out 지하, but a lot with 산 and the lot without it are far apart. */
function allowsPrefix(address: Address, {numberPrefix}: NumberedAddress): boolean {
  return address.numberPrefix === numberPrefix || (address.kind === 'road' && numberPrefix === '');
}

function removeMatchingAreas(qualifier: string, address: Address): string {
  const remainders = findRegionPrefixes(qualifier)
    .filter(({regions}) =>
      regions.some(({district}) => doDistrictsOverlap(district, address.district)),
    )
    .map(({length}) => qualifier.slice(length));
  const stem = getNeighbourhoodStem(address.neighbourhood);
  const isMatch = [...remainders, qualifier].some(text => getNeighbourhoodStem(text) === stem);
  return isMatch ? '' : (remainders[0] ?? qualifier);
}
