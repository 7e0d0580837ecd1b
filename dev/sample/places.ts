import path from 'node:path';

import type {Database} from '../../server/src/database/connection';
import {importAddresses} from '../../server/src/geocoding/addresses/importAddresses';
import {importPlaces} from '../../server/src/geocoding/places/importPlaces';
import {buildTable} from '../../server/src/tabular/table';
import {TOWNS} from './towns';

/** A few well-known buildings in the national format, with approximate coordinates. */
const ADDRESS_FILE_PATH = path.join(import.meta.dirname, 'placesAddresses.txt');

const STATIONS = [
  ['역사명', '영문역사명', '주소', '위도', '경도'],
  ['강남', 'Gangnam', '서울 강남구', 37.4979, 127.0276],
  ['역삼', 'Yeoksam', '서울 강남구', 37.5006, 127.0364],
  ['선릉', 'Seolleung', '서울 강남구', 37.5045, 127.049],
  ['삼성', 'Samseong', '서울 강남구', 37.5088, 127.0631],
  ['대치', 'Daechi', '서울 강남구', 37.4946, 127.0636],
  ['강남구청', 'Gangnam-gu Office', '서울 강남구', 37.5172, 127.0413],
  ['고속터미널', 'Express Bus Terminal', '서울 서초구', 37.5049, 127.0049],
  ['잠실', 'Jamsil', '서울 송파구', 37.5133, 127.1001],
  ['시청', 'City Hall', '서울 중구', 37.5657, 126.9771],
  ['명동', 'Myeong-dong', '서울 중구', 37.5609, 126.9863],
  ['서울', 'Seoul', '서울 용산구', 37.5547, 126.9707],
  ['용산', 'Yongsan', '서울 용산구', 37.5299, 126.9648],
  ['광화문', 'Gwanghwamun', '서울 종로구', 37.571, 126.9768],
  ['혜화', 'Hyehwa', '서울 종로구', 37.5822, 127.0019],
  ['홍대입구', 'Hongik University', '서울 마포구', 37.5572, 126.9245],
  ['합정', 'Hapjeong', '서울 마포구', 37.5496, 126.9139],
  ['신촌', 'Sinchon', '서울 마포구', 37.5552, 126.9369],
  ['여의도', 'Yeouido', '서울 영등포구', 37.5216, 126.9243],
  ['목동', 'Mok-dong', '서울 양천구', 37.5261, 126.8644],
  ['마곡나루', 'Magongnaru', '서울 강서구', 37.5668, 126.8273],
  ['왕십리', 'Wangsimni', '서울 성동구', 37.5612, 127.0371],
  ['건대입구', 'Konkuk University', '서울 광진구', 37.5404, 127.0692],
  ['노원', 'Nowon', '서울 노원구', 37.6552, 127.0614],
  ['서울대입구', 'Seoul National University', '서울 관악구', 37.4812, 126.9527],
  ['판교', 'Pangyo', '경기 성남시 분당구', 37.3948, 127.1112],
  ['정자', 'Jeongja', '경기 성남시 분당구', 37.367, 127.1083],
  ['서현', 'Seohyeon', '경기 성남시 분당구', 37.3849, 127.1233],
  ['동탄', 'Dongtan', '경기 화성시 동탄구', 37.2003, 127.0957],
  ['수원', 'Suwon', '경기 수원시 팔달구', 37.2657, 127.0001],
  ['평촌', 'Pyeongchon', '경기 안양시 동안구', 37.3943, 126.9639],
  ['미사', 'Misa', '경기 하남시', 37.5631, 127.1929],
  ['부평', 'Bupyeong', '인천 부평구', 37.4895, 126.7245],
  ['센트럴파크', 'Central Park', '인천 연수구', 37.3931, 126.6347],
  ['서면', 'Seomyeon', '부산 부산진구', 35.1578, 129.0592],
  ['해운대', 'Haeundae', '부산 해운대구', 35.1636, 129.1587],
  ['부산', 'Busan', '부산 동구', 35.1152, 129.0415],
  ['동대구', 'Dongdaegu', '대구 동구', 35.8793, 128.6286],
  ['대전', 'Daejeon', '대전 동구', 36.3323, 127.4343],
  ['상무', 'Sangmu', '광주 서구', 35.1467, 126.8486],
];

const LANDMARKS = [
  ['name', 'english name', 'address', 'lat', 'lng'],
  ['서울시청', 'Seoul City Hall', '서울 중구', 37.5665, 126.978],
  ['경복궁', 'Gyeongbokgung', '서울 종로구', 37.5796, 126.977],
  ['코엑스', 'COEX', '서울 강남구', 37.5118, 127.0592],
  ['서울숲', 'Seoul Forest', '서울 성동구', 37.5444, 127.0374],
  ['은마아파트', '', '서울 강남구 대치동', 37.4975, 127.0653],
  ['반포자이', '', '서울 서초구 반포동', 37.5075, 127.0132],
  ['래미안퍼스티지', '', '서울 서초구 반포동', 37.5021, 126.9982],
  ['잠실엘스', '', '서울 송파구 잠실동', 37.5141, 127.0814],
  ['헬리오시티', '', '서울 송파구 가락동', 37.4976, 127.1072],
  ['마포래미안푸르지오', '', '서울 마포구 아현동', 37.5536, 126.953],
  ['정부세종청사', 'Government Complex Sejong', '세종', 36.5042, 127.2654],
  // No kindergarten is within 5 km of this one, so it shows the empty state.
  ['지리산 천왕봉', 'Jirisan', '경남 산청군', 35.337, 127.7306],
];

/** Loads real stations, landmarks, neighbourhoods and addresses through the real importers. */
export async function loadSamplePlaces(database: Database): Promise<void> {
  const neighbourhoods = TOWNS.map(({region, name, lat, lng}) => [
    `${region} ${name}`,
    '',
    '',
    lat,
    lng,
  ]);
  await importPlaces(database, [buildTable('sample stations', STATIONS)]);
  await importPlaces(database, [buildTable('sample places', [...LANDMARKS, ...neighbourhoods])]);
  await importAddresses(database, ADDRESS_FILE_PATH);
}
