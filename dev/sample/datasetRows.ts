import dayjs from 'dayjs';
import {countBy, memoize, range, sumBy} from 'es-toolkit';

import {getTermStartDate} from '@naranhi/core/rules/term';

import {type AgeGroup, isPrivate, type SampleKindergarten} from './kindergartens';
import type {Random} from './random';

/** Cells by header, spelled as in the ministry's JSON download. */
export type SampleRow = Record<string, string | number | null>;

const BLANK = ' ';

const listInspectionDates = memoize((term: string) => {
  const termStart = dayjs(getTermStartDate(term));
  return range(1, 300).map(dayCount => termStart.subtract(dayCount, 'day').format('YYYY-MM-DD'));
});

export function buildGeneralRow(kindergarten: SampleKindergarten, random: Random): SampleRow {
  const {serial, ageGroups, foundingYear} = kindergarten;
  const hasCoordinates = serial % 250 !== 0;
  // Since 2026 the download repeats the whole time before both units.
  const hours = [kindergarten.openTime, kindergarten.closeTime].map(time =>
    time.replace(/(\d+):(\d+)/, '$1$2시$1$2분'),
  );
  return {
    설립일: `${foundingYear}0115`,
    개원일: `${foundingYear}0302`,
    전화번호: serial % 80 === 0 ? '-' : kindergarten.phone,
    홈페이지: random.drawBoolean(0.65) ? `https://kindergarten-${serial}.example.com` : BLANK,
    운영시간: hours.join('~'),
    만3세학급수: ageGroups[3].classCount,
    만4세학급수: ageGroups[4].classCount,
    만5세학급수: ageGroups[5].classCount,
    혼합학급수: ageGroups.mixed.classCount,
    특수학급수: ageGroups.special.classCount,
    인가총정원수: sumAgeGroups(kindergarten, 'quota') + random.drawItem([0, 0, 0, 24]),
    '3세정원수': ageGroups[3].quota,
    '4세정원수': ageGroups[4].quota,
    '5세정원수': ageGroups[5].quota,
    혼합정원수: ageGroups.mixed.quota,
    특수학급정원수: ageGroups.special.quota,
    만3세원아수: ageGroups[3].current,
    만4세원아수: ageGroups[4].current,
    만5세원아수: ageGroups[5].current,
    혼합원아수: ageGroups.mixed.current,
    특수원아수: ageGroups.special.current,
    위도: hasCoordinates ? kindergarten.lat.toFixed(10) : BLANK,
    경도: hasCoordinates ? kindergarten.lng.toFixed(10) : BLANK,
  };
}

export function buildRoomsRow(kindergarten: SampleKindergarten, random: Random): SampleRow {
  const classCount = sumAgeGroups(kindergarten, 'classCount');
  const hasGym = random.drawBoolean(classCount > 3 ? 0.65 : 0.18);
  return {
    교실수: classCount,
    교실면적: random.drawBoolean(0.01) ? '-' : classCount * random.drawInteger(48, 74),
    실내체육장: hasGym ? random.drawInteger(40, 300) : 0,
  };
}

export function buildStaffRow(kindergarten: SampleKindergarten, random: Random): SampleRow {
  const classCount = sumAgeGroups(kindergarten, 'classCount');
  const specialClassCount = kindergarten.ageGroups.special.classCount;
  const seniorTeacherCount = isPrivate(kindergarten) ? 0 : Math.floor(classCount / 3);
  return {
    원장수: Number(kindergarten.kind !== '공립(병설)'),
    원감수: Number(classCount >= 3),
    '수석 교사수': 0,
    '보직 교사수': seniorTeacherCount,
    '일반 교사수': countTeachers(kindergarten) - seniorTeacherCount - specialClassCount,
    '특수 교사수': specialClassCount,
    '보건 교사수': Number(kindergarten.kind === '공립(단설)' && random.drawBoolean(0.4)),
    '영양 교사수': Number(kindergarten.kind === '공립(단설)'),
    '기간제교원/강사수': random.drawInteger(0, Math.ceil(classCount / 2)),
    직원수: random.drawInteger(Math.floor(classCount / 2), classCount),
    '정교사1급 자격수': seniorTeacherCount,
    '정교사2급 자격수': countTeachers(kindergarten) - seniorTeacherCount,
  };
}

export function buildTenureRow(kindergarten: SampleKindergarten, random: Random): SampleRow {
  const bands = [
    {header: '1년미만교사수', weight: 30},
    {header: '1년이상2년미만교사수', weight: 22},
    {header: '2년이상4년미만교사수', weight: 28},
    {header: '4년이상6년미만교사수', weight: 10},
    {header: '6년이상교사수', weight: isPrivate(kindergarten) ? 14 : 2},
  ];
  const counts = countBy(
    range(countTeachers(kindergarten)),
    () => random.drawWeighted(bands).header,
  );
  return Object.fromEntries(bands.map(({header}) => [header, counts[header] ?? 0]));
}

export function buildAfterSchoolRow(kindergarten: SampleKindergarten, random: Random): SampleRow {
  const share = random.drawBoolean(0.97) ? random.drawFloat(0.6, 1) : 0;
  const classCount = Math.ceil(sumAgeGroups(kindergarten, 'classCount') * share);
  const childCount = Math.ceil(sumAgeGroups(kindergarten, 'current') * share);
  const formatTime = (time: string): string => (share > 0 ? `${time.replace(':', '시 ')}분` : '-');
  return {
    운영시작시: formatTime(kindergarten.openTime),
    운영종료시: formatTime(kindergarten.closeTime),
    독립편성학급수: classCount,
    오후재편성학급수: 0,
    '학급 계': classCount,
    독립편성참여원아수: childCount,
    오후재편성참여원아수: 0,
    '참여원아 계': childCount,
  };
}

export function buildMealsRow(kindergarten: SampleKindergarten, random: Random): SampleRow {
  const {wording} = random.drawWeighted([
    {wording: kindergarten.kind === '공립(병설)' ? '직영(학교급식)' : '직영', weight: 92},
    {wording: '위탁', weight: 5},
    {wording: '공동', weight: 2},
    {wording: '혼합', weight: 1},
  ]);
  return {급식운영방식구분: wording, 급식유아수: sumAgeGroups(kindergarten, 'current')};
}

export function buildBusRow(kindergarten: SampleKindergarten, random: Random): SampleRow {
  const hasBus = random.drawBoolean(isPrivate(kindergarten) ? 0.97 : 0.26);
  const busCount = hasBus ? 1 + Math.floor(sumAgeGroups(kindergarten, 'current') / 60) : 0;
  return {차량운영여부: hasBus ? '운영' : '미운영', 운행차량수: busCount, 신고차량수: busCount};
}

export function buildSafetyRow(
  kindergarten: SampleKindergarten,
  random: Random,
  term: string,
): SampleRow {
  const drawDate = (): string => random.drawItem(listInspectionDates(term));
  const usesGas = random.drawBoolean(0.9);
  const hasPlayEquipment = random.drawBoolean(0.93);
  const isCctvDisclosed = random.drawBoolean(0.99);
  const formatCctvCount = (count: number): string => (isCctvDisclosed ? `${count}개` : '-');
  const indoorCount = sumAgeGroups(kindergarten, 'classCount') * random.drawInteger(0, 3);
  const outdoorCount = random.drawInteger(2, 12);
  return {
    소방대피훈련여부: '실시',
    소방대피훈련일자: drawDate(),
    가스점검여부: usesGas ? '실시' : '-',
    가스점검일자: usesGas ? drawDate() : '-',
    소방안전점검여부: '실시',
    소방안전점검일자: drawDate(),
    전기설비점검여부: '실시',
    전기설비점검일자: drawDate(),
    '놀이시설 안전검사 대상여부': hasPlayEquipment ? '대상' : '미대상',
    '놀이시설 안전검사 점검일자': hasPlayEquipment ? drawDate() : '-',
    '놀이시설 안전검사 점검결과': hasPlayEquipment ? '합격' : '-',
    'CCTV 설치여부': isCctvDisclosed ? '설치' : '-',
    'CCTV 건물 안 설치수': formatCctvCount(indoorCount),
    'CCTV 건물 밖 설치수': formatCctvCount(outdoorCount),
    'CCTV 총 설치수': formatCctvCount(indoorCount + outdoorCount),
  };
}

function sumAgeGroups({ageGroups}: SampleKindergarten, field: keyof AgeGroup): number {
  return sumBy(Object.values(ageGroups), group => group[field]);
}

function countTeachers(kindergarten: SampleKindergarten): number {
  const classCount = sumAgeGroups(kindergarten, 'classCount');
  return isPrivate(kindergarten) ? Math.round(classCount * 1.4) : classCount;
}
