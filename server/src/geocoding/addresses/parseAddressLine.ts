import {memoize} from 'es-toolkit';
import proj4 from 'proj4';

import type {Coordinates} from '@naranhi/core/rules/distance';

import {isInKorea} from '../../catalogue/coordinateChecks';
import {compactText} from '../../hangul/keystrokes';
import {resolveRegion} from '../../regions/resolveRegion';
import {normalizeCell} from '../../tabular/cells';
import {formatNumber} from '../addressText';
import type {Address} from '../tables';

export const EPSG_5179 = proj4(
  '+proj=tmerc +lat_0=38 +lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000 +ellps=GRS80 +units=m',
);

const ENTRANCE_FIELDS = [
  'districtCode',
  'entranceNumber',
  'areaCode',
  'province',
  'district',
  'neighbourhood',
  'roadCode',
  'road',
  'underground',
  'mainNumber',
  'subNumber',
  'buildingName',
  'postcode',
  'uses',
  'isComplex',
  'administrativeArea',
  'x',
  'y',
  'changeCode',
] as const;

const LOT_FIELDS = [
  'lotAreaCode',
  'province',
  'district',
  'neighbourhood',
  'village',
  'isForest',
  'lotMainNumber',
  'lotSubNumber',
  'roadCode',
  'underground',
  'mainNumber',
  'subNumber',
  'lotIndex',
  'englishProvince',
  'englishDistrict',
  'englishNeighbourhood',
  'englishVillage',
  'changeCode',
  'buildingCode',
  'areaCode',
] as const;

type EntranceField = (typeof ENTRANCE_FIELDS)[number];
type LotField = (typeof LOT_FIELDS)[number];
type ReadField<Field> = (field: Field) => string;

const NUMBER = /^\d{1,5}$/;
const NAME = /^(?=.*[가-힣])[^\ufffd]{1,80}$/;
const OPTIONAL_NAME = /^[^\ufffd]{0,80}$/;
const COORDINATE = /^(\d{1,7}(\.\d+)?)?$/;

const FIELD_PATTERNS: Partial<Record<EntranceField | LotField, RegExp>> = {
  areaCode: /^\d{8}(\d\d)?$/,
  roadCode: /^\d{12}$/,
  neighbourhood: NAME,
  village: OPTIONAL_NAME,
  road: NAME,
  underground: /^\d$/,
  isForest: /^[01]$/,
  mainNumber: NUMBER,
  subNumber: NUMBER,
  lotMainNumber: NUMBER,
  lotSubNumber: NUMBER,
  x: COORDINATE,
  y: COORDINATE,
  changeCode: /^(31|34|63)?$/,
};

export const ABOLISHED_CODE = '63';

/** The coordinates of a lot are null, as are those that an entrance does not disclose. */
export interface AddressLine extends Omit<Address, keyof Coordinates> {
  lat: number | null;
  lng: number | null;
  /** 31 (new), 34 (changed) or 63 (abolished) in a change file. Empty in a full file. */
  changeCode: string;
}

export class MalformedLineError extends Error {
  override name = 'MalformedLineError';
}

/** Parses a line of `entrc_*.txt` or `match_jibun_*.txt`. Throws MalformedLineError. */
export function parseAddressLine(line: string): AddressLine {
  const cells = normalizeCell(line).split('|');
  if (cells.length === LOT_FIELDS.length) return parseLot(createFieldReader(LOT_FIELDS, cells));
  // A full file lacks the last field.
  if (cells.length === ENTRANCE_FIELDS.length || cells.length === ENTRANCE_FIELDS.length - 1) {
    return parseEntrance(createFieldReader(ENTRANCE_FIELDS, cells));
  }
  throw new MalformedLineError(
    `expected 18, 19 or 20 fields separated by |, found ${cells.length}`,
  );
}

function createFieldReader<Field extends EntranceField | LotField>(
  fields: readonly Field[],
  cells: string[],
): ReadField<Field> {
  return field => {
    const index = fields.indexOf(field);
    const value = cells[index]?.trim() ?? '';
    if (FIELD_PATTERNS[field]?.test(value) === false) {
      throw new MalformedLineError(
        `field ${index + 1} (${field}) is invalid: "${value.slice(0, 40)}"`,
      );
    }
    return value;
  };
}

function parseEntrance(readField: ReadField<EntranceField>): AddressLine {
  const name = readField('road');
  const buildingName = readField('buildingName');
  const isComplex = readField('isComplex') === '1' || buildingName.includes('아파트');
  const coordinates = convertCoordinates(Number(readField('x')), Number(readField('y')));
  return {
    kind: 'road',
    district: readDistrict(readField),
    neighbourhood: readField('neighbourhood'),
    name,
    nameKey: compactText(name),
    numberPrefix: readField('underground') === '1' ? '지하' : '',
    number: formatNumber(readField('mainNumber'), readField('subNumber')),
    buildingName,
    isApartment: isComplex && readField('uses').includes('주택'),
    entranceKey: readEntranceKey(readField),
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
    changeCode: readField('changeCode'),
  };
}

function parseLot(readField: ReadField<LotField>): AddressLine {
  const neighbourhood = readField('neighbourhood');
  const village = readField('village');
  return {
    kind: 'lot',
    district: readDistrict(readField),
    neighbourhood: village ? neighbourhood : '',
    name: village || neighbourhood,
    nameKey: compactText(village || neighbourhood),
    numberPrefix: readField('isForest') === '1' ? '산' : '',
    number: formatNumber(readField('lotMainNumber'), readField('lotSubNumber')),
    buildingName: '',
    isApartment: false,
    entranceKey: readEntranceKey(readField),
    lat: null,
    lng: null,
    changeCode: readField('changeCode'),
  };
}

// The national file repeats about 5,000 areas on millions of lines.
const resolveArea = memoize(resolveRegion);

function readDistrict(readField: ReadField<EntranceField & LotField>): string {
  const area = `${readField('province')} ${readField('district')} ${readField('neighbourhood')}`;
  const region = resolveArea(area);
  if (!region) throw new MalformedLineError(`unknown region "${area.slice(0, 40)}"`);
  return region.district;
}

function readEntranceKey(readField: ReadField<EntranceField & LotField>): string {
  const number = formatNumber(readField('mainNumber'), readField('subNumber'));
  // The first five digits repeat those of the road code, and the last two name a 리.
  const neighbourhoodCode = readField('areaCode').slice(5, 8);
  return `${readField('roadCode')}${neighbourhoodCode}${readField('underground')}${number}`;
}

function convertCoordinates(x: number, y: number): Coordinates | null {
  if (x === 0 && y === 0) return null;
  const {x: lng, y: lat} = EPSG_5179.inverse({x, y});
  if (!isInKorea({lat, lng}))
    throw new MalformedLineError(`x ${x}, y ${y} is outside Korea in EPSG:5179`);
  return {lat, lng};
}
