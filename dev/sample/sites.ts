import {invariant} from 'es-toolkit';

import {convertToDegrees, type Coordinates} from '@naranhi/core/rules/distance';

import {resolveRegion} from '../../server/src/regions/resolveRegion';
import type {Random} from './random';
import type {Town} from './towns';

export const CITY_HALL: Town = {
  region: '서울특별시 중구',
  name: '소공동',
  road: '세종대로',
  lat: 37.5665,
  lng: 126.978,
  weight: 1,
};

// prettier-ignore
const AREA_CODES_BY_REGION_CODE: Record<string, string> = {
  11: '02', 12: '062', 26: '051', 27: '053', 28: '032', 30: '042', 31: '052', 36: '044',
  41: '031', 43: '043', 44: '041', 47: '054', 48: '055', 50: '064', 51: '033', 52: '063',
};

/** A fictional address and phone number near a real town. */
export interface Site extends Coordinates {
  town: Town;
  address: string;
  phone: string;
}

/** `serial` makes the phone number unique and must be from 1 to 999,999. */
export function drawSite(random: Random, town: Town, distanceM: number, serial: number): Site {
  const areaCode = AREA_CODES_BY_REGION_CODE[getRegionCode(town.region)];
  const bearing = random.drawFloat(0, 2 * Math.PI);
  const offset = convertToDegrees(distanceM, town.lat);
  // No Korean exchange starts with 0, so these numbers are unassigned.
  const digits = String(serial).padStart(7, '0');

  return {
    town,
    lat: town.lat + offset.lat * Math.cos(bearing),
    lng: town.lng + offset.lng * Math.sin(bearing),
    address: `${town.region} ${town.road}${random.drawInteger(1, 99)}길 ${random.drawInteger(1, 180)}`,
    phone: `${areaCode}-${digits.slice(0, 3)}-${digits.slice(3)}`,
  };
}

export function getRegionCode(address: string): string {
  const region = resolveRegion(address);
  invariant(region, `address names no known region: ${address}`);
  return region.regionCode;
}
