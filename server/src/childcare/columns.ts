import {
  createEnumParser,
  parseAreaM2,
  parseCount,
  parseDate,
  parseDecimal,
  parseText,
  parseYesNo,
} from '../tabular/cells';
import {defineColumn, defineOptionalColumn} from '../tabular/columns';
import {parseHomepage, parsePhone} from '../tabular/contactCells';
import type {RowValues} from '../tabular/rows';

const parseIsOperating = createEnumParser<boolean>({
  정상: true,
  재개: true,
  휴지: false,
  폐지: false,
});

/** Seoul's header comes first, then the childcare portal's. The portal lacks the optional columns. */
export const CHILDCARE_COLUMNS = {
  officialCode: defineOptionalColumn(parseCentreCode, '어린이집코드'),
  name: defineColumn(parseText, '어린이집명'),
  isHomeBased: defineColumn(parseIsHomeBased, '어린이집유형', '어린이집유형구분'),
  isOperating: defineColumn(parseIsOperating, '운영현황'),
  address: defineColumn(parseText, '상세주소', '주소'),
  phone: defineColumn(parsePhone, '전화번호', '어린이집전화번호'),
  homepage: defineColumn(parseHomepage, '홈페이지주소'),
  roomAreaM2: defineColumn(parseAreaM2, '보육실 면적'),
  cctvCount: defineColumn(parseCount, 'CCTV총설치수', 'CCTV설치수'),
  staffCount: defineColumn(parseCount, '보육교직원수'),
  quota: defineColumn(parseCount, '정원', '정원수'),
  childCount: defineColumn(parseCount, '현원', '현원수'),
  lat: defineColumn(parseDecimal, '시설 위도(좌표값)', '위도'),
  lng: defineColumn(parseDecimal, '시설 경도(좌표값)', '경도'),
  hasBus: defineColumn(parseYesNo, '통학차량운영여부'),
  licenceDate: defineColumn(parseDate, '인가일자'),
  asOf: defineOptionalColumn(parseDate, '데이터기준일자'),
  headCount: defineOptionalColumn(parseCount, '교직원현황-원장'),
  teacherCount: defineOptionalColumn(parseCount, '교직원현황-보육교사'),
  lt1: defineOptionalColumn(parsePercent, '근속년수-1년미만'),
  y1to2: defineOptionalColumn(parsePercent, '근속년수-1년이상~2년미만'),
  y2to4: defineOptionalColumn(parsePercent, '근속년수-2년이상~4년미만'),
  y4to6: defineOptionalColumn(parsePercent, '근속년수-4년이상~6년미만'),
  gte6: defineOptionalColumn(parsePercent, '근속년수-6년이상'),
};

export type ChildcareValues = RowValues<typeof CHILDCARE_COLUMNS>;

/** Rejects a code that a spreadsheet has rounded, such as `1.147E+10`. */
function parseCentreCode(text: string): string | null {
  return parseDecimal(text)?.toString() ?? null;
}

function parseIsHomeBased(text: string): boolean {
  return text.startsWith('가정');
}

function parsePercent(text: string): number | null {
  const percent = parseDecimal(text.replace(/ ?%$/, ''));
  return percent !== null && percent >= 0 && percent <= 100 ? percent : null;
}
