import type {SampleRow} from '../sample/datasetRows';

/** Kept apart from the importer's field table, so that a mistake in either one fails a test. */
// prettier-ignore
const FIELDS_BY_HEADER: Record<string, string> = {
  교육청명: 'officeedu', 교육지원청명: 'subofficeedu', 유치원명: 'kindername', 설립유형: 'establish',
  설립일: 'edate', 개원일: 'odate', 전화번호: 'telno', 홈페이지: 'hpaddr', 운영시간: 'opertime',
  만3세학급수: 'clcnt3', 만4세학급수: 'clcnt4', 만5세학급수: 'clcnt5', 혼합학급수: 'mixclcnt',
  특수학급수: 'shclcnt', 인가총정원수: 'prmstfcnt', '3세정원수': 'ag3fpcnt', '4세정원수': 'ag4fpcnt',
  '5세정원수': 'ag5fpcnt', 혼합정원수: 'mixfpcnt', 특수학급정원수: 'spcnfpcnt', 만3세원아수: 'ppcnt3',
  만4세원아수: 'ppcnt4', 만5세원아수: 'ppcnt5', 혼합원아수: 'mixppcnt', 특수원아수: 'shppcnt',
  위도: 'lttdcdnt', 경도: 'lngtcdnt',

  교실수: 'crcnt', 교실면적: 'clsrarea', 실내체육장: 'phgrindrarea',

  원장수: 'drcnt', 원감수: 'adcnt', '수석 교사수': 'hdst_thcnt', '보직 교사수': 'asps_thcnt',
  '일반 교사수': 'gnrl_thcnt', '특수 교사수': 'spcn_thcnt', '보건 교사수': 'ntcnt',
  '영양 교사수': 'ntrt_thcnt', '기간제교원/강사수': 'shcnt_thcnt', 직원수: 'owcnt',
  '정교사1급 자격수': 'rgth_gd1_qacnt', '정교사2급 자격수': 'rgth_gd2_qacnt',

  '1년미만교사수': 'yy1_undr_thcnt', '1년이상2년미만교사수': 'yy1_abv_yy2_undr_thcnt',
  '2년이상4년미만교사수': 'yy2_abv_yy4_undr_thcnt', '4년이상6년미만교사수': 'yy4_abv_yy6_undr_thcnt',
  '6년이상교사수': 'yy6_abv_thcnt',

  독립편성학급수: 'inor_clcnt', 오후재편성학급수: 'pm_rrgn_clcnt',
  독립편성참여원아수: 'inor_ptcn_kpcnt', 오후재편성참여원아수: 'pm_rrgn_ptcn_kpcnt',

  급식운영방식구분: 'mlsr_oprn_way_tp_cd', 급식유아수: 'mlsr_kpcnt',

  차량운영여부: 'vhcl_oprn_yn', 운행차량수: 'opra_vhcnt', 신고차량수: 'dclr_vhcnt',

  소방대피훈련여부: 'fire_avd_yn', 소방대피훈련일자: 'fire_avd_dt', 가스점검여부: 'gas_ck_yn',
  가스점검일자: 'gas_ck_dt', 소방안전점검여부: 'fire_safe_yn', 소방안전점검일자: 'fire_safe_dt',
  전기설비점검여부: 'elect_ck_yn', 전기설비점검일자: 'elect_ck_dt',
  '놀이시설 안전검사 대상여부': 'plyg_ck_yn', '놀이시설 안전검사 점검일자': 'plyg_ck_dt',
  '놀이시설 안전검사 점검결과': 'plyg_ck_rs_cd', 'CCTV 설치여부': 'cctv_ist_yn',
  'CCTV 건물 안 설치수': 'cctv_ist_in', 'CCTV 건물 밖 설치수': 'cctv_ist_out',
  'CCTV 총 설치수': 'cctv_ist_total',
};

/** How the Open API spells what the download spells otherwise. */
const RESPELLINGS: [RegExp, string][] = [
  [/^(운영|설치|실시|대상)$/, 'Y'],
  [/^미(운영|설치|실시|대상)$/, 'N'],
  [/^합격$/, '적합'],
  [/^[- ]$/, ''],
  [/^(\d+)개$/, '$1'],
  [/^(\d{4})-(\d\d)-(\d\d)$/, '$1$2$3'],
  [/(\d\d)(\d\d)시\d{4}분/g, '$1시$2분'],
];

const UNITS_BY_FIELD: Record<string, string> = {crcnt: '개', clsrarea: '㎡', phgrindrarea: '㎡'};

export type OpenApiRecord = Record<string, string | null>;

export function convertToOpenApiRecord(row: SampleRow, endpoint: string): OpenApiRecord {
  const record: OpenApiRecord = {};
  for (const [header, value] of Object.entries(row)) {
    const field = FIELDS_BY_HEADER[header];
    if (!field) continue;
    let text = String(value ?? '');
    for (const [pattern, replacement] of RESPELLINGS) text = text.replace(pattern, replacement);
    record[field] = text + (UNITS_BY_FIELD[field] ?? '') || null;
  }

  if (endpoint === 'basicInfo2') record.addr = String(row.주소).replace(/ \(.*\)$/, '');
  if (endpoint === 'afterSchoolPresent') {
    const hours = `${row.운영시작시}~${row.운영종료시}`.replaceAll(' ', '');
    record.oper_time = hours === '-~-' ? null : hours;
  }
  if (endpoint === 'safetyEdu') {
    record.estb_pt = record.establish ?? null;
    delete record.establish;
  }
  return record;
}
