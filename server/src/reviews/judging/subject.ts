import {compact, escapeRegExp, uniq} from 'es-toolkit';

import type {PostText} from '../providers/ReviewProvider';
import {findMentions, type Mention} from './names';
import {findPlaceCandidates, REGION_WORDS} from './places';
import {type ProfileIndex, findProfiles, type Profile} from './profileIndex';
import {HASHTAG} from './wording';

/** A snippet that names this many other kindergartens is a list. */
const LIST_NAME_COUNT = 3;
/** A title about choosing among kindergartens, or one truncated before the name. */
const COMPARISON_TITLE =
  /^(?!.*영어 ?유치원)(?=.*(유치원|어린이집|\.\.\.)).*(설명회|상담|투어|탐방|비교|선택)/;
const PLACE_WEIGHTS = {province: 4, district: 6, neighbourhood: 2, street: 2, officialName: 1};

/** Returns whether the post is about this kindergarten, and not a namesake or a passing mention. */
export function isSubject(post: PostText, profile: Profile, profileIndex: ProfileIndex): boolean {
  return findSubjectNames(post, profile, profileIndex).some(name =>
    isBestPlaceMatch(post, name, profile, profileIndex),
  );
}

/** Returns the kindergarten's names in the title or, in a comparison that names none, the snippet. */
function findSubjectNames(post: PostText, profile: Profile, profileIndex: ProfileIndex): string[] {
  const title = identifyMentions(post.title, profile, profileIndex);
  if (profile.hasGenericName) return title.otherNames.length === 0 ? title.ownNames : [];
  if (title.ownNames.length > 0 || title.otherNames.length > 0) return title.ownNames;
  if (!COMPARISON_TITLE.test(post.title)) return [];

  const snippet = identifyMentions(post.snippet.replace(HASHTAG, ''), profile, profileIndex);
  return snippet.otherNames.length < LIST_NAME_COUNT ? snippet.ownNames : [];
}

function identifyMentions(
  text: string,
  profile: Profile,
  profileIndex: ProfileIndex,
): {ownNames: string[]; otherNames: string[]} {
  const names = uniq(
    compact(findMentions(text).map(mention => identifyName(mention, profile, profileIndex))),
  );
  return {
    ownNames: names.filter(name => profile.names.includes(name)),
    otherNames: names.filter(name => !profile.names.includes(name)),
  };
}

/** The longest known name wins, so that "푸른 나래유치원" is not taken for 나래유치원. */
function identifyName(
  mention: Mention,
  profile: Profile,
  profileIndex: ProfileIndex,
): string | null {
  for (const reading of mention.readings) {
    if (findProfiles(profileIndex, reading).some(other => !other.hasGenericName)) {
      return reading === profile.name ? findOwnName(reading, mention, profile) : reading;
    }
    const ownName = findOwnName(reading, mention, profile);
    if (ownName) return ownName;
  }
  return null;
}

/** Only the kindergarten's own places, a year or its type may be attached to the front of a name. */
function findOwnName(reading: string, {isSpaced}: Mention, profile: Profile): string | null {
  const name = profile.names.find(candidate => reading.endsWith(candidate));
  if (!name || (profile.hasGenericName && isSpaced)) return null;
  const {provinceWords, districtWords, streetWords} = profile.places;
  const placeWords = [provinceWords, districtWords, streetWords, profile.neighbourhoodWords].flat();
  const placePattern = placeWords.map(word => `${escapeRegExp(word)}[시군구동읍면]?`);
  const allowedPrefix = new RegExp(
    `^(${[...placePattern, '\\d|[학년도세]|국?공립|사립|단설'].join('|')})*$`,
  );
  return allowedPrefix.test(reading.slice(0, -name.length)) ? name : null;
}

/** A shared name needs place words that fit this kindergarten better than each namesake. */
function isBestPlaceMatch(
  post: PostText,
  name: string,
  profile: Profile,
  profileIndex: ProfileIndex,
): boolean {
  const candidates = findPlaceCandidates(post.title, `${post.snippet}\n${post.sourceName}`);
  // 세종 in 세종유치원 says nothing about where that kindergarten is.
  const placeWords = [...candidates].filter(word => !name.startsWith(word));
  const namesakes = findProfiles(profileIndex, name).filter(other => other !== profile);
  const computeScore = (candidate: Profile): number =>
    computePlaceScore(placeWords, candidate) +
    (candidate.name === name ? PLACE_WEIGHTS.officialName : 0);

  // The catalogue lacks closed and very new namesakes, so another region alone is a mismatch.
  const namesOnlyOtherRegion =
    computePlaceScore([...candidates], profile) === 0 &&
    placeWords.some(word => REGION_WORDS.has(word));
  return (
    !namesOnlyOtherRegion && namesakes.every(other => computeScore(other) < computeScore(profile))
  );
}

function computePlaceScore(placeWords: string[], {places, neighbourhoodWords}: Profile): number {
  const countMatches = (words: string[]): number =>
    placeWords.filter(word => words.includes(word)).length;
  return (
    PLACE_WEIGHTS.province * countMatches(places.provinceWords) +
    PLACE_WEIGHTS.district * countMatches(places.districtWords) +
    PLACE_WEIGHTS.neighbourhood * countMatches(neighbourhoodWords) +
    PLACE_WEIGHTS.street * countMatches(places.streetWords)
  );
}
