import {DIVIDED_DISTRICTS} from './provinces';
import {findRegionPrefixes, type Region} from './regions';

const MAX_REGION_WORD_COUNT = 3;

export interface ResolvedAddress extends Region {
  /** The address after the region, with single spaces, such as `세종대로 110 (태평로1가)`. */
  localAddress: string;
}

/**
 * Returns the current region of an address in any old, new or short spelling, or null if the
 * address starts with no region or an ambiguous one, such as `중구`.
 *
 * `district` is the most specific label that the address proves: the province alone when no known
 * district follows it, and the former name of a divided district (`인천 서구`) unless the address
 * names a neighbourhood of one successor.
 */
export function resolveRegion(address: string): ResolvedAddress | null {
  const words = address.normalize('NFC').trim().split(/\s+/);
  const prefixes = findRegionPrefixes(words.join(''));

  for (let wordCount = MAX_REGION_WORD_COUNT; wordCount >= 1; wordCount--) {
    const {length} = words.slice(0, wordCount).join('');
    const [region, ...alternatives] =
      prefixes.find(prefix => prefix.length === length)?.regions ?? [];
    if (!region) continue;
    if (alternatives.some(({regionCode}) => regionCode !== region.regionCode)) return null;

    const localAddress = words.slice(wordCount).join(' ');
    const district = findSuccessor(region.district, localAddress) ?? region.district;
    return {regionCode: region.regionCode, district, localAddress};
  }
  return null;
}

function findSuccessor(district: string, localAddress: string): string | undefined {
  const successors = DIVIDED_DISTRICTS[district];
  if (!successors) return undefined;
  // 청라1동 is listed as 청라동, and 항동7가 as 항동.
  const words = localAddress.split(/[\s,()]+/).map(word => word.replace(/\d+가?/, ''));
  return Object.entries(successors).find(([, neighbourhoods]) =>
    words.some(word => neighbourhoods.includes(word)),
  )?.[0];
}
