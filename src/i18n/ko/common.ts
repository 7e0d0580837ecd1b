import type {en} from '../en';

export const common: typeof en.common = {
  appName: '나란히',
  tabs: {search: '찾기', compare: '비교', settings: '설정'},
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  retry: '다시 시도',
  loading: '불러오는 중',
  loadError: '유치원 정보를 불러오지 못했어요.\n다시 시도해 주세요.',
  offline: '오프라인 상태예요. 다시 연결되면 검색할 수 있어요.',
  dateFormat: 'YYYY. M. D.',
  dataAsOf: '{{term}} 공시 기준',
  term: '{{year}}년 {{round}}차',
  termRange: '{{oldest}}~{{newest}}',
  crash: {
    title: '문제가 생겼어요',
    description: '비교함과 찜한 유치원은 그대로 있어요.',
    restart: '다시 시작',
  },
};
