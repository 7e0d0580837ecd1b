import {partition, round} from 'es-toolkit';

import type {AddressSuggestion} from '@naranhi/core/api/suggestions';

import type {Database} from '../../database/connection';
import {normaliseAddressText, parseNumberedAddress} from '../addressText';
import {formatAddressLabel, formatPlaceLabel} from '../labels';
import {mergeDuplicates} from '../places/duplicates';
import {removeBrackets} from '../spellings';
import {type AddressMatch, findAddresses} from './findAddresses';
import {findPlaces} from './findPlaces';

const MAX_SUGGESTION_COUNT = 10;
const COORDINATE_DECIMALS = 6;

/** Returns what `query` can mean, best first. */
export async function findSuggestions(
  database: Database,
  query: string,
): Promise<AddressSuggestion[]> {
  const suggestions = await findCandidates(database, normaliseAddressText(query));
  return suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({label, lat, lng}) => ({
    label,
    lat: round(lat, COORDINATE_DECIMALS),
    lng: round(lng, COORDINATE_DECIMALS),
  }));
}

async function findCandidates(database: Database, text: string): Promise<AddressSuggestion[]> {
  const typed = parseNumberedAddress(text);
  const matches = typed ? await findAddresses(database.queries, typed) : [];
  const [exactMatches, looseMatches] = partition(matches, match => match.unmatchedLength === 0);

  // The digits can be half of a name, as in 세종대로 11길. An unknown number gives its road.
  const placeTexts = typed && exactMatches.length === 0 ? [text, typed.head] : [text];
  const places = await suggestPlaces(database, placeTexts);
  if (exactMatches.length > 0 || places.length > 0)
    return [...exactMatches.map(suggestAddress), ...places];

  if (looseMatches.length > 0) return looseMatches.map(suggestAddress);
  return suggestPlaces(database, dropOuterWords(typed?.head ?? text));
}

/** Recovers from a wrong region at the start, or from extra words such as 3번 출구 at the end. */
function dropOuterWords(text: string): string[] {
  const words = removeBrackets(text).split(/ +/);
  return [words.slice(1), words.slice(2), words.slice(0, -1), words.slice(0, -2)]
    .map(keptWords => keptWords.join(' '))
    .filter(keptText => /^\p{L}{2}/u.test(keptText));
}

function suggestAddress({address}: AddressMatch): AddressSuggestion {
  return {label: formatAddressLabel(address), lat: address.lat, lng: address.lng};
}

async function suggestPlaces(database: Database, texts: string[]): Promise<AddressSuggestion[]> {
  const places = mergeDuplicates(await findPlaces(database, texts));
  return places.map(place => ({label: formatPlaceLabel(place), lat: place.lat, lng: place.lng}));
}
