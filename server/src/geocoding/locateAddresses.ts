import {CompiledQuery} from 'kysely';

import type {Coordinates} from '@naranhi/core/rules/distance';

import type {Queries} from '../database/connection';
import {resolveRegion} from '../regions/resolveRegion';
import {normalizeAddressText, parseNumberedAddress} from './addressText';
import {type AddressClient, findAddresses} from './search/findAddresses';

/** Returns the coordinates of each of `addresses` that exactly one imported address matches. */
export async function locateAddresses(
  queries: Queries,
  addresses: string[],
): Promise<Map<string, Coordinates>> {
  const coordinatesByAddress = new Map<string, Coordinates>();
  const anyAddress = await queries.selectFrom('address').select('kind').limit(1).executeTakeFirst();
  if (!anyAddress) return coordinatesByAddress;

  for (const address of new Set(addresses)) {
    const coordinates = await locateAddress(queries, normalizeAddressText(address));
    if (coordinates) coordinatesByAddress.set(address, coordinates);
  }
  return coordinatesByAddress;
}

async function locateAddress(queries: Queries, addressText: string): Promise<Coordinates | null> {
  const typed = parseNumberedAddress(addressText);
  if (!typed || !resolveRegion(addressText)) return null;
  const client: AddressClient = {
    query: ({text, values}) => queries.executeQuery(CompiledQuery.raw(text, values)),
  };
  const [match, ...otherMatches] = (await findAddresses(client, typed)).filter(
    ({address, unmatchedLength, startsWord}) =>
      startsWord && unmatchedLength === 0 && address.numberPrefix === typed.numberPrefix,
  );
  return match && otherMatches.length === 0
    ? {lat: match.address.lat, lng: match.address.lng}
    : null;
}
