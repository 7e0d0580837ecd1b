import iconv from 'iconv-lite';

const CITY_HALL = {
  province: '서울특별시',
  district: '중구',
  neighbourhood: '태평로1가',
  areaCode: '1114010100',
  roadCode: '111402000001',
  road: '세종대로',
  isUnderground: false,
  number: '110',
  buildingName: '',
  isComplex: false,
  x: '953901',
  y: '1952032',
};

type EntranceFields = Partial<typeof CITY_HALL> & {changeCode?: string};

interface LotFields extends EntranceFields {
  village?: string;
  isForest?: boolean;
  lotNumber: string;
}

/** Builds a line of `entrc_*.txt`, or of `entrc_mod.txt` when `changeCode` is given. */
export function buildEntranceLine(overrides: EntranceFields = {}): string {
  const fields = {...CITY_HALL, ...overrides};
  return [
    [fields.areaCode.slice(0, 5), 1, fields.areaCode],
    [fields.province, fields.district, fields.neighbourhood, fields.roadCode, fields.road],
    [Number(fields.isUnderground), ...splitNumber(fields.number)],
    [fields.buildingName, '00000', '주택', Number(fields.isComplex), fields.neighbourhood],
    [fields.x, fields.y],
    fields.changeCode ?? [],
  ]
    .flat()
    .join('|');
}

/** Builds a line of `match_jibun_*.txt` for the entrance that has the same fields. */
export function buildLotLine(overrides: LotFields): string {
  const fields = {...CITY_HALL, village: '', isForest: false, changeCode: '', ...overrides};
  return [
    [fields.areaCode, fields.province, fields.district, fields.neighbourhood, fields.village],
    [Number(fields.isForest), ...splitNumber(fields.lotNumber)],
    [fields.roadCode, Number(fields.isUnderground), ...splitNumber(fields.number)],
    [0, '', '', '', '', fields.changeCode, '', fields.areaCode],
  ]
    .flat()
    .join('|');
}

/** Encodes `lines` as the national files are: CP949 with CRLF. */
export function encodeAddressLines(lines: string[]): Uint8Array {
  return iconv.encode(lines.map(line => `${line}\r\n`).join(''), 'cp949');
}

function splitNumber(number: string): string[] {
  return number.includes('-') ? number.split('-') : [number, '0'];
}
