import {compact, uniq} from 'es-toolkit';

import {hasCoordinates} from '@naranhi/core/rules/distance';

import {isInKorea} from '../../catalogue/coordinateChecks';
import type {Finding} from '../../catalogue/findings';
import {resolveRegion} from '../../regions/resolveRegion';
import {parseText} from '../../tabular/cells';
import {type Columns, defineColumn, defineOptionalColumn} from '../../tabular/columns';
import {parseRows, type RowValues} from '../../tabular/rows';
import type {Table} from '../../tabular/table';
import {isNeighbourhoodName, parseAddressAreas} from '../addressText';
import {removeBrackets} from '../spellings';
import type {Place} from '../tables';

const MAX_NAME_LENGTH = 100;

const STATION_HEADERS = ['역사명', '역명'];
const APARTMENT_HEADERS = ['k-아파트명', '아파트명', '단지명'];
const OTHER_NAME_HEADERS = ['학교명', 'name', '이름', '명칭', '장소명', '시설명'];
const ADDRESS_HEADERS = ['역사도로명주소', '소재지도로명주소', 'kapt도로명주소', '도로명주소'];

const COLUMNS = {
  name: defineColumn(parseName, ...STATION_HEADERS, ...APARTMENT_HEADERS, ...OTHER_NAME_HEADERS),
  lat: defineColumn(parseDegrees, 'lat', 'latitude', '위도', '역위도', '좌표Y'),
  lng: defineColumn(parseDegrees, 'lng', 'lon', 'longitude', '경도', '역경도', '좌표X'),
  stationName: defineOptionalColumn(parseName, ...STATION_HEADERS),
  apartmentName: defineOptionalColumn(parseName, ...APARTMENT_HEADERS),
  englishName: defineOptionalColumn(parseName, '영문역사명', 'english name', '영문명'),
  address: defineOptionalColumn(parseText, ...ADDRESS_HEADERS, '주소', 'address'),
  secondAddress: defineOptionalColumn(parseText, '소재지지번주소', '지번주소', '주소(시군구)'),
  neighbourhood: defineOptionalColumn(parseName, '주소(읍면동)'),
} satisfies Columns;

export interface ListedPlace {
  /** For messages, such as `stations.csv row 12`. */
  location: string;
  /** The address as written, which can name an ambiguous district. */
  address: string;
  place: Place;
}

/** Reads a public station, school or apartment list, or a table of names and coordinates. */
export function parsePlaceList(tables: Table[]): {listedPlaces: ListedPlace[]; skipped: Finding[]} {
  const listedPlaces: ListedPlace[] = [];
  const skipped: Finding[] = [];
  for (const {location, values} of parseRows(tables, COLUMNS)) {
    if (values.name === null) {
      skipped.push({reason: 'Missing or invalid name', subject: location});
    } else if (!hasCoordinates(values)) {
      skipped.push({
        reason: 'Missing or invalid coordinates',
        subject: describeListedPlace(values.name, location),
      });
    } else if (!isInKorea(values)) {
      skipped.push({
        reason: 'Latitude and longitude outside Korea',
        subject: describeListedPlace(values.name, location),
      });
    } else {
      const {lat, lng} = values;
      const place = {
        ...readAreas(values),
        ...readNames(values.name, values),
        lat,
        lng,
        pointCount: 1,
      };
      listedPlaces.push({location, address: values.address ?? values.secondAddress ?? '', place});
    }
  }
  return {listedPlaces, skipped};
}

export function describeListedPlace(name: string, location: string): string {
  return `${name}, ${location}`;
}

function parseName(text: string): string | null {
  return text.length <= MAX_NAME_LENGTH && /\p{L}/u.test(text) ? text : null;
}

/** Degrees never have a thousands separator, so a comma is a decimal comma. */
function parseDegrees(text: string): number | null {
  const degrees = Number(text.normalize('NFKC').replace(',', '.'));
  return Number.isFinite(degrees) ? degrees : null;
}

function readAreas(values: RowValues<typeof COLUMNS>): Pick<Place, 'district' | 'neighbourhood'> {
  const first = parseAddressAreas(values.address ?? '');
  const second = parseAddressAreas(values.secondAddress ?? '');
  const neighbourhood = values.neighbourhood ?? (first.neighbourhood || second.neighbourhood);
  // The neighbourhood decides between the successors of a divided district.
  const region = resolveRegion(`${first.district || second.district} ${neighbourhood}`);
  return {district: region?.district ?? '', neighbourhood};
}

function readNames(
  name: string,
  values: RowValues<typeof COLUMNS>,
): Pick<Place, 'kind' | 'name' | 'aliases'> & Partial<Place> {
  const aliases = compact([values.englishName]);
  if (values.stationName)
    return {kind: 'station', neighbourhood: '', ...readStationNames(name, aliases)};
  if (values.apartmentName) return {kind: 'apartment', name, aliases};

  const region = resolveRegion(name);
  if (region && isNeighbourhoodName(region.localAddress)) {
    return {
      kind: 'neighbourhood',
      district: region.district,
      neighbourhood: '',
      name: region.localAddress,
      aliases,
    };
  }
  return {kind: 'landmark', name, aliases};
}

/** `숙대입구(갈월)` is named 숙대입구역, and is also found as 숙대입구 and 갈월역. */
function readStationNames(
  officialName: string,
  englishNames: string[],
): Pick<Place, 'name' | 'aliases'> {
  const stem = removeBrackets(officialName).replace(/(?<=\S\S) *역$/, '');
  const secondName = /\((.+?)역?\)/.exec(officialName)?.[1];
  const aliases = [
    stem,
    ...(secondName ? [`${secondName}역`] : []),
    ...englishNames.flatMap(name => [name, `${removeBrackets(name)} Station`]),
  ];
  return {name: `${stem}역`, aliases: uniq(aliases)};
}
