import {round} from 'es-toolkit';

import type {AddressSuggestion} from '@naranhi/core/api/suggestions';

import type {Database} from '../../database/connection';
import {normalizeAddressText, type NumberedAddress, parseNumberedAddress} from '../addressText';
import {formatAddressLabel, formatPlaceLabel} from '../labels';
import {mergeDuplicates} from '../places/duplicates';
import {removeBrackets} from '../spellings';
import {findAddresses} from './findAddresses';
import {findPlaces} from './findPlaces';

const MAX_SUGGESTION_COUNT = 10;
const COORDINATE_DECIMALS = 6;

/** Returns what `query` can mean, best first. */
export async function findSuggestions(
  database: Database,
  query: string,
): Promise<AddressSuggestion[]> {
  const suggestions = await findCandidates(database, normalizeAddressText(query));
  return suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({label, lat, lng}) => ({
    label,
    lat: round(lat, COORDINATE_DECIMALS),
    lng: round(lng, COORDINATE_DECIMALS),
  }));
}

async function findCandidates(database: Database, text: string): Promise<AddressSuggestion[]> {
  const typed = parseNumberedAddress(text);
  const suggestions = typed
    ? await suggestAddresses(database, text, typed)
    : await suggestPlaces(database, [text]);
  return suggestions.length > 0
    ? suggestions
    : suggestPlaces(database, dropOuterWords(typed?.head ?? text));
}

async function suggestAddresses(
  database: Database,
  text: string,
  typed: NumberedAddress,
): Promise<AddressSuggestion[]> {
  const matches = await findAddresses(database.pool, typed);
  const addresses = matches.map(({address}) => ({
    label: formatAddressLabel(address),
    lat: address.lat,
    lng: address.lng,
  }));
  if (matches[0]?.unmatchedLength === 0) {
    return typed.isFollowedByLetter
      ? [...addresses, ...(await suggestPlaces(database, [text]))]
      : addresses;
  }

  // The road in the typed region is a better answer than the same number in another region.
  const places = await suggestPlaces(database, [text, typed.head]);
  return places.length > 0 ? places : addresses;
}

/** Recovers from a wrong region at the start, or from extra words such as 3번 출구 at the end. */
function dropOuterWords(text: string): string[] {
  const words = removeBrackets(text).split(/ +/);
  return [words.slice(1), words.slice(2), words.slice(0, -1), words.slice(0, -2)]
    .map(keptWords => keptWords.join(' '))
    .filter(keptText => /^\p{L}{2}/u.test(keptText));
}

async function suggestPlaces(database: Database, texts: string[]): Promise<AddressSuggestion[]> {
  const places = mergeDuplicates(await findPlaces(database, texts));
  return places.map(place => ({label: formatPlaceLabel(place), lat: place.lat, lng: place.lng}));
}
