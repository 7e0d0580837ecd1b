import {uniq} from 'es-toolkit';

import {DIVIDED_DISTRICTS, type Province, PROVINCES, RENAMED_DISTRICTS} from './provinces';

/** A province, a city with wards, a district, or a divided district under its former name. */
export interface Region {
  /** The current two-digit province code. */
  regionCode: string;
  /** The short province name and the district, such as `서울 종로구`, or a province alone. */
  district: string;
}

/** A way to read the start of a text as a region. */
export interface RegionPrefix {
  /** The number of characters that name the region. */
  length: number;
  /** More than one when the spelling is ambiguous, such as `중구`. */
  regions: Region[];
}

const MAX_SPELLING_LENGTH = 20;

const regionsByLabel = new Map<string, Region>();
const regionsBySpelling = new Map<string, Region[]>();
PROVINCES.forEach(registerProvince);

export const REGIONS: Region[] = [...regionsByLabel.values()];

/** Returns every reading of the start of `compactText`, which has no spaces, longest first. */
export function findRegionPrefixes(compactText: string): RegionPrefix[] {
  const prefixes: RegionPrefix[] = [];
  for (let length = Math.min(compactText.length, MAX_SPELLING_LENGTH); length >= 2; length--) {
    const regions = regionsBySpelling.get(compactText.slice(0, length));
    if (regions) prefixes.push({length, regions});
  }
  return prefixes;
}

export function findProvince(district: string): Province | undefined {
  const regionCode = regionsByLabel.get(district)?.regionCode;
  return PROVINCES.find(province => province.regionCode === regionCode);
}

/** Returns whether two district labels share territory: one contains or succeeded the other. */
export function doDistrictsOverlap(first: string, second: string): boolean {
  return containsDistrict(first, second) || containsDistrict(second, first);
}

function containsDistrict(outer: string, inner: string): boolean {
  return `${inner} `.startsWith(`${outer} `) || inner in (DIVIDED_DISTRICTS[outer] ?? {});
}

/** Returns `name` and its variants: 수원시 gives 수원 and 수원특례시, but 중구 does not give 중. */
export function listDistrictSpellings(name: string): string[] {
  const stem = name.slice(0, -1);
  if (stem.length < 2) return [name];
  return name.endsWith('시') ? [name, stem, `${stem}특례시`] : [name, stem];
}

export function listProvinceSpellings({shortName, officialName, aliases}: Province): string[] {
  return [shortName, officialName, ...aliases];
}

function registerProvince(province: Province): void {
  const {regionCode, shortName} = province;
  const formerLabels = Object.keys({...RENAMED_DISTRICTS, ...DIVIDED_DISTRICTS});
  const labels = uniq([
    shortName,
    ...province.districts.map(district => `${shortName} ${district}`),
    ...formerLabels.filter(label => label.startsWith(`${shortName} `)),
  ]);

  for (const label of labels) {
    const district = RENAMED_DISTRICTS[label] ?? label;
    // PROVINCES lists each successor before its former name, so that one is already registered.
    const region = regionsByLabel.get(district) ?? {regionCode, district};
    regionsByLabel.set(district, region);

    const districtNames = label.split(' ').slice(1);
    const levels = [listProvinceSpellings(province), ...districtNames.map(listDistrictSpellings)];
    for (const spelling of combineLevels(levels)) {
      regionsBySpelling.set(spelling, uniq([...(regionsBySpelling.get(spelling) ?? []), region]));
    }
  }
}

/** Concatenates one spelling of each level. Every level except the last is optional. */
function combineLevels(levels: string[][]): string[] {
  return levels.reduce(
    (prefixes, spellings, index) => {
      const choices = index === levels.length - 1 ? spellings : ['', ...spellings];
      return prefixes.flatMap(prefix => choices.map(choice => prefix + choice));
    },
    [''],
  );
}
