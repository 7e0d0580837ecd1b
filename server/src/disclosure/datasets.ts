import type {Section} from '@naranhi/core/api/kindergarten';

import {
  parseAreaM2,
  parseCount,
  parseDate,
  parseDecimal,
  parseText,
  parseYesNo,
} from '../tabular/cells';
import {type Columns, defineColumn, defineOptionalColumn} from '../tabular/columns';
import {parseHomepage} from '../tabular/contactCells';
import type {RowValues} from '../tabular/rows';
import {parseFullOrLocalPhone} from './areaCodes';
import {
  parseCloseTime,
  parseEstablishment,
  parseHours,
  parseInspectionRequired,
  parseInspectionResult,
  parseInspectionStatus,
  parseTerm,
} from './cells';

// Each column lists the download's current header, its older spellings and the Open API's field.
// A column that is not listed, such as the owner's or the head's name, is never read.

export type DatasetName = 'general' | Section;

interface Dataset {
  /** Identifies the dataset in the download form. */
  itemCode: string;
  /** Identifies the dataset in the Open API. */
  endpoint: string;
  columns: Columns;
}

/** The columns that say which kindergarten a row of any dataset describes. */
export const IDENTITY_COLUMNS = {
  officialCode: defineOptionalColumn(parseText, '유치원코드', 'kindercode'),
  office: defineColumn(parseText, '교육청명', '교육청', 'officeedu'),
  localOffice: defineColumn(parseText, '교육지원청명', '교육지원청', 'subofficeedu'),
  name: defineColumn(parseText, '유치원명', 'kindername'),
  address: defineOptionalColumn(parseText, '주소', 'addr'),
  term: defineOptionalColumn(parseTerm, '공시차수', 'pbnttmng'),
};

export const DATASETS = {
  general: {
    itemCode: '05',
    endpoint: 'basicInfo2',
    columns: {
      address: {...IDENTITY_COLUMNS.address, optional: false},
      establishment: defineColumn(parseEstablishment, '설립유형', 'establish'),
      foundingDate: defineColumn(parseDate, '설립일', 'edate'),
      phone: defineColumn(parseFullOrLocalPhone, '전화번호', 'telno'),
      homepage: defineColumn(parseHomepage, '홈페이지', 'hpaddr'),
      hours: defineColumn(parseHours, '운영시간', 'opertime'),
      classCount3: defineColumn(parseCount, '만3세학급수', 'clcnt3'),
      classCount4: defineColumn(parseCount, '만4세학급수', 'clcnt4'),
      classCount5: defineColumn(parseCount, '만5세학급수', 'clcnt5'),
      classCountMixed: defineColumn(parseCount, '혼합학급수', 'mixclcnt'),
      classCountSpecial: defineColumn(parseCount, '특수학급수', 'shclcnt'),
      licensedCapacity: defineColumn(parseCount, '인가총정원수', 'prmstfcnt'),
      quota3: defineColumn(parseCount, '3세정원수', '만3세모집정원수', 'ag3fpcnt'),
      quota4: defineColumn(parseCount, '4세정원수', '만4세모집정원수', 'ag4fpcnt'),
      quota5: defineColumn(parseCount, '5세정원수', '만5세모집정원수', 'ag5fpcnt'),
      quotaMixed: defineColumn(parseCount, '혼합정원수', '혼합모집정원수', 'mixfpcnt'),
      quotaSpecial: defineColumn(parseCount, '특수학급정원수', '특수학급모집정원수', 'spcnfpcnt'),
      childCount3: defineColumn(parseCount, '만3세원아수', '만3세유아수', 'ppcnt3'),
      childCount4: defineColumn(parseCount, '만4세원아수', '만4세유아수', 'ppcnt4'),
      childCount5: defineColumn(parseCount, '만5세원아수', '만5세유아수', 'ppcnt5'),
      childCountMixed: defineColumn(parseCount, '혼합원아수', '혼합유아수', 'mixppcnt'),
      childCountSpecial: defineColumn(parseCount, '특수원아수', '특수유아수', 'shppcnt'),
      // Older downloads have no coordinates.
      lat: defineOptionalColumn(parseDecimal, '위도', 'lttdcdnt'),
      lng: defineOptionalColumn(parseDecimal, '경도', 'lngtcdnt'),
    },
  },
  rooms: {
    itemCode: '041',
    endpoint: 'classArea',
    columns: {
      classroomAreaM2: defineColumn(parseAreaM2, '교실면적', 'clsrarea'),
      gymAreaM2: defineColumn(parseAreaM2, '실내체육장', '체육장', 'phgrindrarea'),
    },
  },
  staff: {
    itemCode: '06',
    endpoint: 'teachersInfo',
    // Posts only. The certificate columns count the same people again.
    columns: {
      headCount: defineColumn(parseCount, '원장수', 'drcnt'),
      deputyHeadCount: defineColumn(parseCount, '원감수', 'adcnt'),
      masterTeacherCount: defineColumn(parseCount, '수석 교사수', 'hdst_thcnt'),
      seniorTeacherCount: defineColumn(parseCount, '보직 교사수', 'asps_thcnt'),
      generalTeacherCount: defineColumn(parseCount, '일반 교사수', 'gnrl_thcnt'),
      specialTeacherCount: defineColumn(parseCount, '특수 교사수', 'spcn_thcnt'),
      healthTeacherCount: defineColumn(parseCount, '보건 교사수', 'ntcnt'),
      nutritionTeacherCount: defineColumn(parseCount, '영양 교사수', 'ntrt_thcnt'),
      fixedTermCount: defineColumn(parseCount, '기간제교원/강사수', '기간제교사수', 'shcnt_thcnt'),
      instructorCount: defineOptionalColumn(parseCount, '강사수'),
      otherStaffCount: defineColumn(parseCount, '직원수', '사무직원수', 'owcnt'),
    },
  },
  tenure: {
    itemCode: '07',
    endpoint: 'yearOfWork',
    columns: {
      lt1: defineColumn(parseCount, '1년미만교사수', 'yy1_undr_thcnt'),
      y1to2: defineColumn(parseCount, '1년이상2년미만교사수', 'yy1_abv_yy2_undr_thcnt'),
      y2to4: defineColumn(parseCount, '2년이상4년미만교사수', 'yy2_abv_yy4_undr_thcnt'),
      y4to6: defineColumn(parseCount, '4년이상6년미만교사수', 'yy4_abv_yy6_undr_thcnt'),
      gte6: defineColumn(parseCount, '6년이상교사수', 'yy6_abv_thcnt'),
    },
  },
  afterSchool: {
    itemCode: '111',
    endpoint: 'afterSchoolPresent',
    columns: {
      closeTime: defineColumn(parseCloseTime, '운영종료시', '운영시간', 'oper_time'),
      separateClassCount: defineColumn(parseCount, '독립편성학급수', 'inor_clcnt'),
      regroupedClassCount: defineColumn(parseCount, '오후재편성학급수', 'pm_rrgn_clcnt'),
      separateChildCount: defineColumn(parseCount, '독립편성참여원아수', 'inor_ptcn_kpcnt'),
      regroupedChildCount: defineColumn(parseCount, '오후재편성참여원아수', 'pm_rrgn_ptcn_kpcnt'),
    },
  },
  meals: {
    itemCode: '14',
    endpoint: 'schoolMeal',
    columns: {
      mealWording: defineColumn(
        parseText,
        '급식운영방식구분',
        '급식운영방식구분코드',
        'mlsr_oprn_way_tp_cd',
      ),
      // Not stored. It identifies the dataset when the column above is missing.
      caterer: defineOptionalColumn(parseText, '위탁업체명', 'cons_ents_nm'),
    },
  },
  bus: {
    itemCode: '19',
    endpoint: 'schoolBus',
    columns: {
      hasBus: defineColumn(parseYesNo, '차량운영여부', 'vhcl_oprn_yn'),
      busCount: defineColumn(parseCount, '운행차량수', 'opra_vhcnt'),
    },
  },
  safety: {
    itemCode: '22',
    endpoint: 'safetyEdu',
    columns: {
      hasCctv: defineColumn(parseYesNo, 'CCTV 설치여부', 'cctv_ist_yn'),
      cctvCount: defineColumn(parseCount, 'CCTV 총 설치수', 'cctv_ist_total'),
      cctvIndoorCount: defineColumn(parseCount, 'CCTV 건물 안 설치수', 'cctv_ist_in'),
      cctvOutdoorCount: defineColumn(parseCount, 'CCTV 건물 밖 설치수', 'cctv_ist_out'),
      fireDrillStatus: defineColumn(parseInspectionStatus, '소방대피훈련여부', 'fire_avd_yn'),
      fireDrillDate: defineColumn(parseDate, '소방대피훈련일자', 'fire_avd_dt'),
      fireSafetyStatus: defineColumn(parseInspectionStatus, '소방안전점검여부', 'fire_safe_yn'),
      fireSafetyDate: defineColumn(parseDate, '소방안전점검일자', 'fire_safe_dt'),
      gasStatus: defineColumn(parseInspectionStatus, '가스점검여부', 'gas_ck_yn'),
      gasDate: defineColumn(parseDate, '가스점검일자', 'gas_ck_dt'),
      electricalStatus: defineColumn(parseInspectionStatus, '전기설비점검여부', 'elect_ck_yn'),
      electricalDate: defineColumn(parseDate, '전기설비점검일자', 'elect_ck_dt'),
      hasPlayEquipment: defineColumn(
        parseInspectionRequired,
        '놀이시설 안전검사 대상여부',
        'plyg_ck_yn',
      ),
      playEquipmentResult: defineColumn(
        parseInspectionResult,
        '놀이시설 안전검사 점검결과',
        'plyg_ck_rs_cd',
      ),
      playEquipmentDate: defineColumn(parseDate, '놀이시설 안전검사 점검일자', 'plyg_ck_dt'),
    },
  },
} satisfies Record<DatasetName, Dataset>;

export const DATASET_NAMES = Object.keys(DATASETS) as DatasetName[];

export type IdentityValues = RowValues<typeof IDENTITY_COLUMNS>;
export type DatasetValues<Name extends DatasetName> = RowValues<(typeof DATASETS)[Name]['columns']>;
