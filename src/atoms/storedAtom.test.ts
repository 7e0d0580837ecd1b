import {z} from 'zod';

import {createAppStore} from '../../test/support/deviceStorage';
import {trayItemsAtom} from './compareTray';
import {childProfileAtom, isOnboardedAtom, languageSettingAtom} from './preferences';
import {recentAddressesAtom} from './recentAddresses';
import {savedKindergartensAtom} from './savedKindergartens';
import {createStoredAtom} from './storedAtom';

const counterAtom = createStoredAtom('counter', z.int(), 0);

test('a value survives a relaunch', () => {
  const storedValues = new Map();
  createAppStore(storedValues).set(counterAtom, 7);

  expect(createAppStore(storedValues).get(counterAtom)).toBe(7);
});

test.each(['{"version":1,"val', '7', 'null', '{"version":1,"value":"seven"}'])(
  'the damaged value %s yields the default',
  json => {
    expect(createAppStore(new Map([['counter', json]])).get(counterAtom)).toBe(0);
  },
);

// These literals are what released apps have written. They must open whole in every later version.
describe('format version 1', () => {
  const snapshot = {
    kindergartenId: 'K1',
    name: '하늘빛유치원',
    type: 'private',
    isPartial: false,
    isAnnex: false,
    district: '서울 중구',
    openPlaces: 6,
    placesByAge: {
      3: {openPlaces: 3, classKind: 'single_age', classQuota: 18, mixedAgesUnknown: false},
      4: null,
    },
    childCount: 60,
    areaPerChildM2: 2,
    staffTotal: 9,
    averageExperienceYears: 3.4,
    childrenPerTeacher: 12,
    childrenPerClass: 20,
    hasBus: true,
    busCount: 2,
    cctvCount: null,
    mealType: 'in_house',
    afterSchool: true,
    largeIndoorPlayground: false,
    closeTime: '18:00',
    terms: ['2026-1'],
  };
  const timestamp = '2027-01-08T00:00:00.000Z';

  test.each([
    ['isOnboarded', isOnboardedAtom, true],
    ['language', languageSettingAtom, 'ko'],
    ['childProfile', childProfileAtom, {birthYear: 2023, startSchoolYear: 2027}],
    [
      'recentAddresses',
      recentAddressesAtom,
      [{id: 'a', label: '서울 중구', lat: 37.56, lng: 126.99, usedAt: timestamp}],
    ],
    ['savedKindergartens', savedKindergartensAtom, [snapshot]],
    [
      'compareTray',
      trayItemsAtom,
      [{...snapshot, addedAt: timestamp, distanceM: 500, isDistanceRounded: true}],
    ],
  ])('%s opens whole', (key, storedAtom, value) => {
    const store = createAppStore(new Map([[key, JSON.stringify({version: 1, value})]]));

    expect(store.get(storedAtom)).toEqual(value);
  });
});
