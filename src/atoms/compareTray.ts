import {atom} from 'jotai';
import {z} from 'zod';

import {computeDistanceM} from '@naranhi/core/rules/distance';

import {searchCentreAtom} from './searchCentre';
import {snapshotSchema} from './snapshot';
import {createListSchema, createStoredAtom} from './storedAtom';
import type {TrayCandidate} from './trayCandidate';

export const MAX_TRAY_SIZE = 3;

// Three exact distances would reveal a GPS fix by trilateration.
const GPS_DISTANCE_STEP_M = 500;

const trayItemSchema = snapshotSchema.extend({
  addedAt: z.iso.datetime(),
  distanceM: z.int().nullable(),
  isDistanceRounded: z.boolean(),
});
export type TrayItem = z.infer<typeof trayItemSchema>;

const storedItemsAtom = createStoredAtom('compareTray', createListSchema(trayItemSchema), []);
const coordinatesByIdAtom = atom<Record<string, TrayCandidate['coordinates']>>({});

/** The items with exact distances from the current centre or, without one, the stored distances. */
export const trayItemsAtom = atom((get): TrayItem[] => {
  const items = get(storedItemsAtom).slice(0, MAX_TRAY_SIZE);
  const centre = get(searchCentreAtom);
  if (!centre) return items;

  return items.map(item => {
    const coordinates = get(coordinatesByIdAtom)[item.kindergartenId];
    const distanceM = coordinates ? computeDistanceM(centre, coordinates) : null;
    return {...item, distanceM, isDistanceRounded: false};
  });
});

export const traySizeAtom = atom(get => get(trayItemsAtom).length);

/** Names of the items that were dropped because their kindergarten no longer exists. */
export const droppedTrayNamesAtom = createStoredAtom(
  'droppedTrayNames',
  createListSchema(z.string()),
  [],
);

/** Rewrites all stored distances together, so that they always share one centre. */
export const storeTrayDistancesAtom = atom(null, (get, set) => {
  const centre = get(searchCentreAtom);
  const items = get(trayItemsAtom);
  const areCoordinatesLoaded = items.every(
    item => get(coordinatesByIdAtom)[item.kindergartenId] !== undefined,
  );
  if (!centre || items.length === 0 || !areCoordinatesLoaded) return;
  set(storedItemsAtom, centre.source === 'gps' ? items.map(roundItemDistance) : items);
});

export const updateTrayItemAtom = atom(null, (get, set, {snapshot, coordinates}: TrayCandidate) => {
  const {kindergartenId} = snapshot;
  const items = get(storedItemsAtom).map(item =>
    item.kindergartenId === kindergartenId ? {...item, ...snapshot} : item,
  );
  set(storedItemsAtom, items);
  set(coordinatesByIdAtom, {...get(coordinatesByIdAtom), [kindergartenId]: coordinates});
  set(storeTrayDistancesAtom);
});

export const addTrayItemAtom = atom(
  null,
  (get, set, candidate: TrayCandidate): 'added' | 'duplicate' | 'limit_reached' => {
    const items = get(storedItemsAtom);
    const {snapshot} = candidate;
    if (items.some(item => item.kindergartenId === snapshot.kindergartenId)) return 'duplicate';
    if (items.length >= MAX_TRAY_SIZE) return 'limit_reached';

    const addedAt = new Date().toISOString();
    set(storedItemsAtom, [
      ...items,
      {...snapshot, addedAt, distanceM: null, isDistanceRounded: false},
    ]);
    set(updateTrayItemAtom, candidate);
    return 'added';
  },
);

export const removeTrayItemAtom = atom(null, (get, set, kindergartenId: string) => {
  set(
    storedItemsAtom,
    get(storedItemsAtom).filter(item => item.kindergartenId !== kindergartenId),
  );
});

/** Removes an item whose kindergarten no longer exists and records its name for the notice. */
export const dropTrayItemAtom = atom(null, (get, set, kindergartenId: string) => {
  const droppedItem = get(storedItemsAtom).find(item => item.kindergartenId === kindergartenId);
  if (!droppedItem) return;
  set(droppedTrayNamesAtom, [...get(droppedTrayNamesAtom), droppedItem.name]);
  set(removeTrayItemAtom, kindergartenId);
});

export const clearTrayAtom = atom(null, (_get, set) => {
  set(storedItemsAtom, []);
  set(droppedTrayNamesAtom, []);
});

export function roundUpDistanceM(distanceM: number): number {
  return Math.max(1, Math.ceil(distanceM / GPS_DISTANCE_STEP_M)) * GPS_DISTANCE_STEP_M;
}

function roundItemDistance(item: TrayItem): TrayItem {
  if (item.distanceM === null) return item;
  return {...item, distanceM: roundUpDistanceM(item.distanceM), isDistanceRounded: true};
}
