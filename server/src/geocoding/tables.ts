import type {Generated} from 'kysely';

import type {Coordinates} from '@naranhi/core/rules/distance';

/** A road address or a lot address. Text fields are empty where they do not apply. */
export interface Address extends Coordinates {
  kind: 'road' | 'lot';
  district: string;
  /** The 읍, 면 or 동. Empty for a lot whose `name` is the 동. */
  neighbourhood: string;
  /** The road, or the 동 or 리 of a lot. */
  name: string;
  /** `compactText(name)`. */
  nameKey: string;
  /** 지하 (underground) or 산 (forest lot). */
  numberPrefix: string;
  /** Such as `110` or `26-13`. */
  number: string;
  buildingName: string;
  isApartment: boolean;
  /** The official codes that join a lot to the entrance of its building. */
  entranceKey: string;
}

export type FoundAddress = Omit<Address, 'isApartment' | 'entranceKey'>;

export type PlaceKind =
  | 'region'
  | 'neighbourhood'
  | 'village'
  | 'road'
  | 'station'
  | 'landmark'
  | 'apartment'
  | 'building';

/** Anything that is found by name. Text fields are empty where they are unknown. */
export interface Place extends Coordinates {
  kind: PlaceKind;
  district: string;
  /** The 읍, 면 or 동 that contains the place. */
  neighbourhood: string;
  name: string;
  aliases: string[];
  /** The number of points that the coordinates were computed from. */
  pointCount: number;
}

export type FoundPlace = Omit<Place, 'aliases'> & {source: PlaceSource};

/** Each source replaces only its own places. */
export type PlaceSource = 'catalogue' | 'addresses' | 'lists';

export interface PlaceKey {
  /** The keystrokes of one spelling of a name. */
  key: string;
  /** Lower tiers rank first. */
  tier: number;
}

interface PlacePartition {
  source: PlaceSource;
  regionCode: string;
}

export interface GeocodingTables {
  address: Address;
  place: Place & PlacePartition & {id: Generated<string>};
  placeKey: PlaceKey & PlacePartition & {placeId: string; district: string};
}
