import type {en} from '../en';

export const saved: typeof en.saved = {
  title: '찜한 유치원',
  empty: '아직 찜한 유치원이 없어요',
  emptyDescription: '유치원 화면에서 하트를 누르면 여기에 모여요. 개수 제한은 없어요.',
  remove: '{{name}} 찜 해제',
  restore: '{{name}} 다시 찜하기',
  gone: '공시 자료에 더 이상 없어요',
};
