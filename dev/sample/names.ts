import type {Random} from './random';

const NAME_WORDS = `가온 개나리 구름 꽃다지 꿈누리 나래 노을 누리봄 느티나무 늘푸른 다솜 단비 도담
  도토리 들꽃 라온 마루 맑은샘 모래알 무지개 미리내 민들레 바다별 반딧불 별하 봄볕 산들 새롬 새싹
  소나무 솔바람 아람 아침해 여울 열매 예솔 온새미 윤슬 은방울 이슬 자람 종달새 초록별 큰나무 파랑새
  풀잎 하늘빛 한울 해오름 햇살`.split(/\s+/);
const NAME_SUFFIXES = ['', '', '', '숲', '뜰', '마을', '동산', '나라', '자연', '아이', '샘터'];
const SCHOOL_FIRST_SYLLABLES = [...'가금남능다도매명백봉상석선송수신연옥용운월율은청학한화'];
const SCHOOL_SECOND_SYLLABLES = [...'결곡담림람봄빛샘솔암온울원재진찬촌터평포해현호'];
const UNIVERSITY_NAMES = ['한누리', '새가람', '미리내'];

/** Returns a name without its 유치원 or 어린이집 suffix, such as 도담숲. */
export function drawNameStem(random: Random): string {
  return random.drawItem(NAME_WORDS) + random.drawItem(NAME_SUFFIXES);
}

/** Returns a name without its 초등학교 or 유치원 suffix, such as 송담. */
export function drawSchoolStem(random: Random): string {
  return random.drawItem(SCHOOL_FIRST_SYLLABLES) + random.drawItem(SCHOOL_SECOND_SYLLABLES);
}

/** Returns 20 characters, the length of the longest real name. */
export function drawLongName(random: Random): string {
  return `${random.drawItem(UNIVERSITY_NAMES)}여자대학교사범대학부속${drawSchoolStem(random)}숲유치원`;
}

/** Creates a function that lengthens a name until it is unique within its region. */
export function createNameRegistry(random: Random): (region: string, name: string) => string {
  const usedKeys = new Set<string>();
  return (region, name) => {
    let uniqueName = name;
    while (usedKeys.has(region + uniqueName)) uniqueName = drawSchoolStem(random) + name;
    usedKeys.add(region + uniqueName);
    return uniqueName;
  };
}
