export interface Province {
  regionCode: string;
  shortName: string;
  officialName: string;
  /** Former and informal names. */
  aliases: string[];
  /** Current districts. A ward is listed with its city, such as `성남시 분당구`. */
  districts: string[];
}

function splitNames(names: string): string[] {
  return names.match(/\S+/g) ?? [];
}

/** `names` is the short name, the official name and the aliases. In `districts`, `/` precedes a ward. */
function defineProvince(regionCode: string, names: string, districts: string): Province {
  const [shortName = '', officialName = '', ...aliases] = splitNames(names);
  const expandWards = (entry: string): string[] => {
    const [city = '', ...wards] = entry.split('/');
    return [city, ...wards.map(ward => `${city} ${ward}`)];
  };
  return {
    regionCode,
    shortName,
    officialName,
    aliases,
    districts: splitNames(districts).flatMap(expandWards),
  };
}

/** The provinces and districts in force since 2026-07-01. */
export const PROVINCES: Province[] = [
  defineProvince(
    '11',
    '서울 서울특별시 서울시',
    `종로구 중구 용산구 성동구 광진구 동대문구 중랑구 성북구 강북구 도봉구 노원구 은평구 서대문구
     마포구 양천구 강서구 구로구 금천구 영등포구 동작구 관악구 서초구 강남구 송파구 강동구`,
  ),
  defineProvince(
    '12',
    '전남광주 전남광주통합특별시 전남광주특별시 광주특별시 전라남도 전남 광주광역시 광주시 광주',
    `동구 서구 남구 북구 광산구 목포시 여수시 순천시 나주시 광양시 담양군 곡성군 구례군 고흥군
     보성군 화순군 장흥군 강진군 해남군 영암군 무안군 함평군 영광군 장성군 완도군 진도군 신안군`,
  ),
  defineProvince(
    '26',
    '부산 부산광역시 부산시',
    `중구 서구 동구 영도구 부산진구 동래구 남구 북구 해운대구 사하구 금정구 강서구 연제구 수영구
     사상구 기장군`,
  ),
  defineProvince(
    '27',
    '대구 대구광역시 대구시',
    '중구 동구 서구 남구 북구 수성구 달서구 달성군 군위군',
  ),
  defineProvince(
    '28',
    '인천 인천광역시 인천시',
    '제물포구 영종구 미추홀구 연수구 남동구 부평구 계양구 서해구 검단구 강화군 옹진군',
  ),
  defineProvince('30', '대전 대전광역시 대전시', '동구 중구 서구 유성구 대덕구'),
  defineProvince('31', '울산 울산광역시 울산시', '중구 남구 동구 북구 울주군'),
  defineProvince('36', '세종 세종특별자치시 세종특별시 세종시 세종특별자치시세종시', ''),
  defineProvince(
    '41',
    '경기 경기도',
    `수원시/장안구/권선구/팔달구/영통구 성남시/수정구/중원구/분당구 안양시/만안구/동안구
     부천시/원미구/소사구/오정구 안산시/상록구/단원구 고양시/덕양구/일산동구/일산서구
     용인시/처인구/기흥구/수지구 화성시/만세구/효행구/병점구/동탄구
     의정부시 광명시 평택시 동두천시 과천시 구리시 남양주시 오산시 시흥시 군포시 의왕시 하남시
     파주시 이천시 안성시 김포시 광주시 양주시 포천시 여주시 연천군 가평군 양평군`,
  ),
  defineProvince(
    '43',
    '충북 충청북도',
    `청주시/상당구/서원구/흥덕구/청원구
     충주시 제천시 보은군 옥천군 영동군 증평군 진천군 괴산군 음성군 단양군`,
  ),
  defineProvince(
    '44',
    '충남 충청남도',
    `천안시/동남구/서북구 공주시 보령시 아산시 서산시 논산시 계룡시 당진시
     금산군 부여군 서천군 청양군 홍성군 예산군 태안군`,
  ),
  defineProvince(
    '47',
    '경북 경상북도',
    `포항시/남구/북구 경주시 김천시 안동시 구미시 영주시 영천시 상주시 문경시 경산시
     의성군 청송군 영양군 영덕군 청도군 고령군 성주군 칠곡군 예천군 봉화군 울진군 울릉군`,
  ),
  defineProvince(
    '48',
    '경남 경상남도',
    `창원시/의창구/성산구/마산합포구/마산회원구/진해구 진주시 통영시 사천시 김해시 밀양시 거제시
     양산시 의령군 함안군 창녕군 고성군 남해군 하동군 산청군 함양군 거창군 합천군`,
  ),
  defineProvince('50', '제주 제주특별자치도 제주도', '제주시 서귀포시'),
  defineProvince(
    '51',
    '강원 강원특별자치도 강원도',
    `춘천시 원주시 강릉시 동해시 태백시 속초시 삼척시
     홍천군 횡성군 영월군 평창군 정선군 철원군 화천군 양구군 인제군 고성군 양양군`,
  ),
  defineProvince(
    '52',
    '전북 전북특별자치도 전라북도',
    `전주시/완산구/덕진구 군산시 익산시 정읍시 남원시 김제시
     완주군 진안군 무주군 장수군 임실군 순창군 고창군 부안군`,
  ),
];

/** The current label of each district that was renamed, absorbed or moved to another province. */
export const RENAMED_DISTRICTS: Record<string, string> = {
  '인천 남구': '인천 미추홀구',
  '인천 동구': '인천 제물포구',
  '경북 군위군': '대구 군위군',
};

/** The successors of each divided district, with the neighbourhoods that lie wholly in each. */
export const DIVIDED_DISTRICTS: Record<string, Record<string, string[]>> = {
  '인천 중구': {
    '인천 영종구': splitNames(
      '중산동 운남동 운서동 운북동 을왕동 남북동 덕교동 무의동 영종동 용유동',
    ),
    '인천 제물포구': splitNames(
      `중앙동 해안동 관동 항동 송학동 사동 신생동 신포동 답동 신흥동 선화동 유동 율목동 도원동 내동
       경동 용동 인현동 전동 북성동 선린동 송월동 연안동 동인천동 개항동`,
    ),
  },
  '인천 서구': {
    '인천 검단구': splitNames(
      '마전동 당하동 원당동 대곡동 금곡동 왕길동 불로동 검단동 불로대곡동 오류왕길동 아라동',
    ),
    '인천 서해구': splitNames(
      '검암동 경서동 공촌동 연희동 심곡동 가정동 신현동 석남동 원창동 가좌동 청라동 신현원창동',
    ),
  },
  '경기 화성시': {
    '경기 화성시 만세구': splitNames(
      '우정읍 향남읍 남양읍 마도면 송산면 서신면 팔탄면 장안면 양감면 새솔동',
    ),
    '경기 화성시 효행구': splitNames('봉담읍 매송면 비봉면 정남면 기안동 배양동 기배동'),
    '경기 화성시 병점구': splitNames(
      '진안동 병점동 반정동 기산동 반월동 황계동 송산동 안녕동 화산동',
    ),
    '경기 화성시 동탄구': splitNames(
      '반송동 석우동 청계동 영천동 중동 신동 목동 산척동 장지동 송동 방교동 금곡동 오산동 동탄동',
    ),
  },
};
