import type {en} from '../en';

export const reviews: typeof en.reviews = {
  title: '학부모 후기',
  note: '블로그와 카페에서 자동으로 모아 최신순으로 보여 드려요.',
  unsupported: '이 지역은 아직 후기를 제공하지 않아요.',
  empty: '아직 찾은 학부모 후기가 없어요.',
  loadError: '후기를 불러오지 못했어요.',
  offline: '다시 연결되면 후기를 불러올게요.',
  showMore: '후기 {{value}}개 더 보기',
  searchPortal: '네이버에서 후기 검색하기',
  dateUnknown: '작성일 미상',
  sourceTypes: {blog: '블로그', cafe: '카페'},
  credits: {naver: '네이버 검색', daum: 'Daum 검색'},
  badgeGuide: '배지 안내',
  badgeGuideNote: '후기와 배지는 정해진 규칙으로 골라요. 대가를 받고 싣는 글은 없어요.',
  badges: {
    recent: {label: '최근 후기', explanation: '최근 {{days}}일 안에 쓴 글이에요.'},
    lowAd: {
      label: '광고 가능성 낮음',
      explanation:
        '제목과 미리보기에서 광고 흔적을 찾지 못했어요. 본문에는 협찬 표시가 있을 수 있으니 원문도 확인해 주세요.',
    },
    needsCheck: {
      label: '확인 필요',
      explanation: '광고로 보이는 표현이 있거나, 미리보기에 이 유치원의 정확한 이름이 없어요.',
    },
  },
};
