import {range} from 'es-toolkit';

import {createNameRegistry, drawLongName, drawNameStem, drawSchoolStem} from './names';
import {createRandom, type Random} from './random';
import {CITY_HALL, drawSite, type Site} from './sites';
import {TOWNS} from './towns';

export const SAMPLE_KINDERGARTEN_COUNT = 7000;

const SEED = 1;
const LONG_NAME_INTERVAL = 1000;

/** Weights are the nationwide counts of 2025-1. */
const KINDS = [
  {kind: '공립(병설)', weight: 3964},
  {kind: '사립(사인)', weight: 2451},
  {kind: '공립(단설)', weight: 596},
  {kind: '사립(법인)', weight: 426},
  {kind: '국립', weight: 3},
] as const;

type Kind = (typeof KINDS)[number]['kind'];

/** The first records, so that the preview's default position has results within 1 km. */
const CITY_HALL_KINDERGARTENS: {kind: Kind; distanceM: number}[] = [
  {kind: '사립(법인)', distanceM: 640},
  {kind: '사립(사인)', distanceM: 260},
  {kind: '공립(병설)', distanceM: 410},
  {kind: '공립(단설)', distanceM: 530},
  {kind: '사립(사인)', distanceM: 880},
];

export interface AgeGroup {
  classCount: number;
  quota: number;
  current: number;
}

export interface SampleKindergarten extends Site {
  serial: number;
  officialCode: string;
  name: string;
  kind: Kind;
  foundingYear: number;
  openTime: string;
  closeTime: string;
  ageGroups: Record<3 | 4 | 5 | 'mixed' | 'special', AgeGroup>;
}

/** Returns fictional kindergartens. A smaller `count` gives a prefix of a larger one. */
export function generateKindergartens(count: number): SampleKindergarten[] {
  const random = createRandom(SEED);
  const registerName = createNameRegistry(random);

  return range(count).map(index => {
    const preset = CITY_HALL_KINDERGARTENS[index];
    const hasLongName = index % LONG_NAME_INTERVAL === 0;
    const kind = hasLongName ? '사립(법인)' : (preset ?? random.drawWeighted(KINDS)).kind;
    const town = preset ? CITY_HALL : random.drawWeighted(TOWNS);
    const distanceM = preset?.distanceM ?? random.drawFloat(0, 3200) + random.drawFloat(50, 1300);
    const serial = index + 1;
    return {
      ...drawSite(random, town, distanceM, serial),
      serial,
      officialCode: `00000000-0000-0000-0000-${String(serial).padStart(12, '0')}`,
      name: registerName(town.region, hasLongName ? drawLongName(random) : drawName(random, kind)),
      kind,
      foundingYear: random.drawInteger(1978, 2020),
      openTime: random.drawItem(['07:00', '07:30', '08:00', '08:30', '08:40', '09:00', '09:00']),
      closeTime: random.drawItem(['16:30', '17:00', '17:00', '18:00', '19:00', '19:00', '20:00']),
      ageGroups: drawAgeGroups(random, kind),
    };
  });
}

export function isPrivate({kind}: Pick<SampleKindergarten, 'kind'>): boolean {
  return kind.startsWith('사립');
}

function drawName(random: Random, kind: Kind): string {
  if (kind === '공립(병설)') return `${drawSchoolStem(random)}초등학교병설유치원`;
  return `${isPrivate({kind}) ? drawNameStem(random) : drawSchoolStem(random)}유치원`;
}

function drawAgeGroups(random: Random, kind: Kind): SampleKindergarten['ageGroups'] {
  const isAnnex = kind === '공립(병설)';
  const isMixedOnly = isAnnex && random.drawBoolean(0.58);
  const hasMixedClass = isMixedOnly || random.drawBoolean(isAnnex ? 0.3 : 0.15);
  const isFull = random.drawBoolean(0.07);
  const fillRate = isMixedOnly ? random.drawFloat(0.1, 0.7) : random.drawFloat(0.55, 1);
  const baseClassCount = isAnnex ? 1 : random.drawItem([1, 1, 2, 2, 2, 3]);

  function drawClassCount(): number {
    return isMixedOnly ? 0 : baseClassCount + Number(random.drawBoolean(0.15));
  }

  function drawGroup(classCount: number, minClassSize: number, maxClassSize: number): AgeGroup {
    const quota = classCount * random.drawInteger(minClassSize, maxClassSize);
    const groupFillRate = isFull ? 1 : Math.min(1, fillRate * random.drawFloat(0.85, 1.2));
    return {classCount, quota, current: Math.round(quota * groupFillRate)};
  }

  return {
    3: drawGroup(hasMixedClass ? 0 : drawClassCount(), 13, 18),
    4: drawGroup(drawClassCount(), 18, 23),
    5: drawGroup(drawClassCount(), 20, 26),
    mixed: drawGroup(Number(hasMixedClass), 14, 20),
    special: drawGroup(
      Number(!isPrivate({kind}) && !isMixedOnly && random.drawBoolean(0.55)),
      4,
      4,
    ),
  };
}
