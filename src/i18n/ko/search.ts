import type {en} from '../en';

export const search: typeof en.search = {
  addressField: '주소: {{label}}',
  nearMe: '내 주변',
  radius: '검색 반경',
  view: {list: '목록', map: '지도'},
  searching: '찾고 있어요',
  resultCount: '{{radiusKm}} km 안에 {{value}}곳',
  previousResults: {
    gps: '이전 검색 결과예요 (내 주변)',
    address: '이전 검색 결과예요 ({{label}} 주변)',
  },
  widened: '{{radiusKm}} km 안에는 없어서 {{effectiveRadiusKm}} km까지 넓혔어요',
  start: {
    title: '어느 동네에서 찾을까요?',
    description: '지금 있는 곳이나 이사 갈 주소 주변의\n유치원을 보여 드려요.',
    recent: '{{label}} 주변',
  },
  empty: {
    title: '5 km 안에 유치원이 없어요.\n필터를 줄여 보세요.',
    resetFilters: '필터 초기화',
    noFilters: '적용된 필터가 없어요. 다른 주소로 찾아보세요.',
    nearest: '5 km 밖에서 가장 가까운 곳',
  },
  sort: {
    title: '정렬',
    button: '정렬: {{order}}',
    fewChildren: '원아가 {{value}}명뿐이에요',
    order: {
      distance: '가까운 순',
      openPlaces: '빈자리 많은 순',
      areaPerChild: '1인당 면적 넓은 순',
      childrenPerTeacher: '교사당 원아 적은 순',
      closeTime: '늦게까지 여는 순',
    },
  },
  map: {
    centre: '검색 기준 위치',
    fitCircle: '검색 범위 전체 보기',
    pin: {open: '빈자리 {{value}}', full: '마감', classSize: '정원 {{value}}'},
    clusterSize: '{{value}}곳',
    cluster: '유치원 {{value}}곳, 확대하기',
    sharedPoint: '이 위치에 {{value}}곳',
    unavailable: {
      title: '이 버전에서는 지도를 볼 수 없어요',
      description: '목록에서 같은 유치원을 거리와 함께 볼 수 있어요.',
      showList: '목록으로 보기',
    },
  },
};
