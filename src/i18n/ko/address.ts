import type {en} from '../en';

export const address: typeof en.address = {
  title: '주소로 찾기',
  field: '주소 또는 유치원 이름',
  clearText: '입력 지우기',
  recent: '최근 주소',
  deleteRecent: '{{label}} 삭제',
  addresses: '주소',
  kindergartens: '유치원',
  loadError: '검색 결과를 불러오지 못했어요.',
  noMatch: '‘{{query}}’ 검색 결과가 없어요',
  noMatchDescription: '철자를 확인하거나 도로명, 동 이름만 입력해 보세요.',
  examples: {
    title: '이렇게 찾아보세요',
    road: {kind: '도로명과 건물 번호', example: '세종대로 110'},
    area: {kind: '동네나 역 이름', example: '역삼동, 판교역'},
    name: {kind: '유치원 이름이나 초성', example: '도담유치원, ㄷㄷㅇㅊㅇ'},
  },
};
