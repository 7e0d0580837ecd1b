import type {en} from '../en';

export const browser: typeof en.browser = {
  previousPage: '이전 페이지',
  openExternally: '기본 브라우저로 열기',
  openError: '브라우저를 열지 못했어요.',
  loadError: '페이지를 불러오지 못했어요',
  loadErrorHint: '일부 사이트는 휴대폰의 기본 브라우저에서만 열려요.',
  offlineHint: '오프라인 상태예요. 연결되면 다시 시도해 주세요.',
  unsupportedUrl: '웹 주소만 열 수 있어요',
};
