import type {en} from '../en';

export const settings: typeof en.settings = {
  tagline: '가입도 광고도 없고,\n내 위치를 저장하지 않아요.',
  language: '언어',
  languageOption: {device: '기기 설정과 같게', ko: '한국어', en: 'English'},
  recentAddresses: {
    action: '최근 주소 지우기',
    confirmation: '검색했던 주소를 이 휴대폰에서 모두 지워요.',
    confirm: '지우기',
    done: '최근 주소를 지웠어요',
  },
  tray: {
    action: '비교함 비우기',
    confirmation: '비교함을 모두 비워요. 찜한 유치원은 그대로 남아요.',
    confirm: '비우기',
    done: '비교함을 비웠어요',
  },
  feedback: {
    title: '의견 보내기',
    label: '고치거나 더했으면 하는 점이 있나요?',
    hint: '익명으로 보내며 내용과 시각만 보관해요. 이름이나 전화번호는 적지 말아 주세요.',
    send: '보내기',
    sent: '의견을 보냈어요. 고맙습니다.',
    failed: '보내지 못했어요. 쓰신 내용은 그대로 있으니 다시 시도해 주세요.',
    rateLimited: '지금은 의견이 너무 많이 몰렸어요. 나중에 다시 보내 주세요.',
  },
  licences: '오픈소스 라이선스',
  privacy: {
    title: '개인정보 처리 안내',
    location: {
      title: '내 위치와 검색어',
      body: '검색할 때만 나란히 서버로 보내고, 서버에 저장하거나 기록하지 않아요. 내 위치는 휴대폰에도 남기지 않아요.',
    },
    device: {
      title: '이 휴대폰에만 있는 것',
      body: '최근 주소, 비교함, 찜한 유치원, 아이의 출생 연도는 이 휴대폰에만 저장하고 백업하지 않아요. 서버에는 출생 연도 대신 반 나이만 보내요. 앱을 지우면 모두 사라져요.',
    },
    feedback: {title: '보내 주신 의견', body: '내용과 보낸 시각만 보관해요.'},
    thirdParties: {
      title: '다른 서비스',
      body: '광고나 분석 도구는 쓰지 않아요. 지도(Google)와 직접 연 웹페이지, 비교표를 보낸 앱에는 각 서비스의 방침이 적용돼요.',
    },
  },
  credits: {
    title: '자료 출처',
    kindergartens: {
      title: '유치원',
      body: '교육부 유치원알리미 정보공시(공공누리 제1유형). 각 유치원이 매년 4월과 10월에 직접 공시해요.',
    },
    childcare: {
      title: '가정어린이집',
      body: '어린이집 정보공개포털, 서울 열린데이터광장(공공누리 제1유형).',
    },
    openPlaces: {
      title: '빈자리',
      body: '유치원이 최근에 신고한 결원이 있으면 그 값을, 없으면 정원에서 현원을 뺀 값을 보여 드려요. 지원하기 전에 전화로 확인해 주세요.',
    },
    addresses: {
      title: '주소와 장소',
      body: '행정안전부 도로명주소와 역·학교·아파트 공공데이터. 행정동은 통계청 SGIS(공공누리 제1유형)를 vuski/admdongkor(CC BY 4.0)가 다듬은 자료예요.',
    },
    reviews: {
      title: '후기',
      body: '네이버와 다음의 블로그·카페 검색. 글의 저작권은 글쓴이에게 있어요.',
    },
    map: {
      title: '지도',
      body: 'Google 지도. 지도를 여는 동안 화면에 보이는 지역이 Google에 전달돼요.',
    },
  },
};
