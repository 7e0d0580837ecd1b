import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {loadActiveRelease} from '../../server/src/catalogue/releases';
import type {Database} from '../../server/src/database/connection';
import type {DatasetName} from '../../server/src/disclosure/datasets';
import {buildTableFromRecords, type Table} from '../../server/src/tabular/table';

export type Cells = Record<string, string | number | null>;

/** One kindergarten's cells in each dataset, with the headers and spellings of the download. */
// prettier-ignore
export const DATASET_CELLS: Record<DatasetName, Cells> = {
  general: {
    대표자명: '가대표', 원장명: '나원장', 설립일: '20050301', 전화번호: '02-000-0100',
    홈페이지: 'https://kindergarten.example/', 운영시간: '07시30분~19시30분',
    만3세학급수: 1, 만4세학급수: 2, 만5세학급수: 3, 혼합학급수: 0, 특수학급수: 1, 인가총정원수: 150,
    '3세정원수': 20, '4세정원수': 40, '5세정원수': 60, 혼합정원수: 0, 특수학급정원수: 4,
    만3세원아수: 15, 만4세원아수: 40, 만5세원아수: 60, 혼합원아수: 0, 특수원아수: 2,
    위도: '37.5601234567', 경도: '126.9901234567',
  },
  rooms: {교실수: 7, 교실면적: 310, 실내체육장: 120, '조리실/급식공간': 9080},
  staff: {
    원장수: 1, 원감수: 1, '수석 교사수': 0, '보직 교사수': 2, '일반 교사수': 5, '특수 교사수': 1,
    '보건 교사수': 0, '영양 교사수': 1, '기간제교원/강사수': 3, 직원수: 4,
    '정교사1급 자격수': 4, '정교사2급 자격수': 3,
  },
  tenure: {
    '1년미만교사수': 1, '1년이상2년미만교사수': 0, '2년이상4년미만교사수': 2,
    '4년이상6년미만교사수': 4, '6년이상교사수': 3,
  },
  afterSchool: {
    운영시작시: '13시 30분', 운영종료시: '19시 00분', 독립편성학급수: 0, 오후재편성학급수: 4,
    독립편성참여원아수: 0, 오후재편성참여원아수: 70,
  },
  meals: {급식운영방식구분: '직영', 위탁업체명: ' ', 급식유아수: 117},
  bus: {차량운영여부: '운영', 운행차량수: 2, 신고차량수: 3},
  safety: {
    소방대피훈련여부: '실시', 소방대피훈련일자: '2026-03-03', 가스점검여부: '-', 가스점검일자: '-',
    소방안전점검여부: '실시', 소방안전점검일자: '2026-02-24',
    전기설비점검여부: '미실시', 전기설비점검일자: ' ', '놀이시설 안전검사 대상여부': '대상',
    '놀이시설 안전검사 점검일자': '2025-10-23', '놀이시설 안전검사 점검결과': '합격',
    'CCTV 설치여부': '설치', 'CCTV 건물 안 설치수': '9개', 'CCTV 건물 밖 설치수': '4개',
    'CCTV 총 설치수': '13개',
  },
};

/** Returns the cells that distinguish the Seoul kindergarten numbered `serial` from any other. */
export function buildRow(serial: number, overrides: Cells = {}): Cells {
  return {
    교육청명: '서울특별시교육청',
    교육지원청명: '중부교육지원청',
    유치원명: `새싹${serial}유치원`,
    설립유형: '사립(사인)',
    주소: `서울특별시 중구 퇴계로 ${serial}`,
    전화번호: `02-000-${1000 + serial}`,
    ...overrides,
  };
}

/** Completes `rows` with the default cells of `dataset`. */
export function buildDatasetTable(dataset: DatasetName, rows: Cells[]): Table {
  const records = rows.map(({전화번호, ...cells}) => ({
    ...DATASET_CELLS[dataset],
    ...cells,
    ...(dataset === 'general' && {전화번호}),
  }));
  return buildTableFromRecords(`${dataset}.json`, records);
}

/** Returns the records of the active release in the order of their ids. */
export async function loadKindergartens({queries}: Database): Promise<Kindergarten[]> {
  const kindergartens = (await loadActiveRelease(queries))?.kindergartens ?? [];
  return kindergartens.sort((first, second) => first.id.localeCompare(second.id));
}

export async function clearCatalogue({queries}: Database): Promise<void> {
  await queries.deleteFrom('release').execute();
  await queries.deleteFrom('kindergartenIdentity').execute();
}
