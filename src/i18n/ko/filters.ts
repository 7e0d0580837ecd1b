import type {en} from '../en';

export const filters: typeof en.filters = {
  title: '필터',
  activeButton: '필터, {{value}}개 적용됨',
  reset: '초기화',
  apply: '적용하기',
  applyOne: '적용하기 (1곳)',
  applyMany: '적용하기 ({{value}}곳)',
  any: '전체',
  openUntil: '이 시간까지 운영',
  flag: {
    hasVacancy: '빈자리 있는 곳',
    bus: '통학버스',
    afterSchool: '방과후 과정',
    largePlayground: '넓은 실내 놀이터',
    specialClass: '특수학급',
  },
  vacancyNextMarchNote: '지금 기준이에요. 3월에는 반을 새로 꾸려요.',
  homeExcludedNote: '출생 연도를 고르면 가정어린이집은 결과에서 빠져요.',
  child: {
    birthYear: '우리 아이 출생 연도',
    year: '{{year}}년',
    clear: '지우기',
    hint: '아이 반의 자리를 보여 드려요. 연도는 휴대폰에만 저장돼요.',
    starting: '입학 시기',
    now: '지금 입학',
    nextMarch: '오는 3월 입학',
    currentClass: '만 {{age}}세반의 빈자리를 보여 드려요.',
    nextMarchClass: '{{year}}년 3월에 만 {{age}}세반이에요. 그 반의 정원을 보여 드려요.',
  },
};
