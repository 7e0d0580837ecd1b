import {compact, uniq} from 'es-toolkit';

import {PROVINCES} from '../../regions/provinces';
import {resolveRegion} from '../../regions/resolveRegion';

/** The words with which a post can say where a kindergarten is, without 시, 구, 동 and the like. */
export interface Places {
  /** The region's label, such as `경기 성남시 분당구`. */
  district: string;
  /** The city or county, such as 성남 or 서울. */
  town: string;
  provinceWords: string[];
  districtWords: string[];
  /** The road and any 동, 읍 or 면 in the address. */
  streetWords: string[];
}

const STREET_STEM = /(?<![가-힣\d])[가-힣]{2,4}?(?=\d*((대|중앙)?로|길)|\d*[동읍면리](?![가-힣]))/g;
/** Region names that are far more often ordinary words, unless 시, 군, 구 or 도 follows. */
const HOMONYM =
  /(?<![가-힣])(동안|공주|수영|상당|수정|예산|영양|강화|고양이|경기|인제|거창)(?![시군구도])/g;
const COMPASS_DISTRICT = /(?<![가-힣])[중동서남북]구/g;

/** What follows a word that is used as a place: a unit such as 동, "에 있는", or a kindergarten. */
const PLACE_CONTEXT =
  '\\d*[시군구동읍면역로맘]|특별|광역|지구|신도시|에\\s?(위치|있|사는)|.{0,14}(유치원|병설|어린이집)';
const PLACE_USES = [2, 3, 4].map(
  length => new RegExp(`(?<![가-힣])[가-힣]{${length}}(?=${PLACE_CONTEXT})`, 'g'),
);

/** Every province, city and district. */
export const REGION_WORDS = new Set(
  PROVINCES.flatMap(({shortName, districts}) => [
    ...splitProvinceName(shortName),
    ...districts.flatMap(district => district.split(' ').map(removeUnit)),
  ]),
);

export function parsePlaces(address: string): Places {
  const {district = '', localAddress = address} = resolveRegion(address) ?? {};
  const [province = '', ...districtNames] = district.split(' ');
  const [addressProvince = '', ...addressWords] = address.trim().split(/\s+/);
  const provinceWords = splitProvinceName(province);
  // Posts keep using a district's former name, which the address may still have.
  const addressDistrictNames = addressWords.slice(0, 2).filter(word => /[시군구]$/.test(word));
  const cityName = districtNames.find(name => /[시군]$/.test(name));
  return {
    district,
    town: cityName ? removeUnit(cityName) : (provinceWords.at(-1) ?? addressProvince),
    provinceWords,
    districtWords: uniq([...districtNames, ...addressDistrictNames].map(removeUnit)),
    streetWords: uniq(localAddress.match(STREET_STEM) ?? []),
  };
}

/** Returns the words that may name a place: those used as one, and every word of the title. */
export function findPlaceCandidates(title: string, otherText: string): Set<string> {
  const titleWords = title.replace(HOMONYM, '').match(/[가-힣]+/g);
  const text = `${title}\n${otherText}`.replace(HOMONYM, '');
  const matches = [COMPASS_DISTRICT, ...PLACE_USES].map(pattern => text.match(pattern));
  return new Set(compact([titleWords, ...matches]).flat());
}

/** The merged province 전남광주 is still called 전남 or 광주. */
function splitProvinceName(shortName: string): string[] {
  return shortName.match(/../g) ?? [];
}

/** 수원시 gives 수원, but 중구 stays whole. */
function removeUnit(districtName: string): string {
  return districtName.length > 2 ? districtName.slice(0, -1) : districtName;
}
