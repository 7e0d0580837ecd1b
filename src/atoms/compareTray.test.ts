import {createAppStore} from '../../test/support/deviceStorage';
import {buildKindergartenDetail} from '../../test/support/kindergartens';
import {
  addTrayItemAtom,
  droppedTrayNamesAtom,
  dropTrayItemAtom,
  storeTrayDistancesAtom,
  trayItemsAtom,
} from './compareTray';
import {searchCentreAtom} from './searchCentre';
import {createCandidateFromDetail} from './trayCandidate';

const GPS_CENTRE = {source: 'gps', lat: 37.5, lng: 127, isApproximate: false};
const ADDRESS_CENTRE = {source: 'address', lat: 37.51, lng: 127, label: '서울 서초구'};

function addKindergarten(store, id, lat = 37.5) {
  const detail = buildKindergartenDetail({id, name: `${id}유치원`, lat, lng: 127});
  return store.set(addTrayItemAtom, createCandidateFromDetail(detail));
}

/** The two items lie 111 m and 667 m from GPS_CENTRE. */
function createStoreWithTwoItems(storedValues = new Map()) {
  const store = createAppStore(storedValues);
  store.set(searchCentreAtom, GPS_CENTRE);
  addKindergarten(store, 'K1', 37.501);
  addKindergarten(store, 'K2', 37.506);
  return store;
}

const getIds = store => store.get(trayItemsAtom).map(item => item.kindergartenId);
const getDistances = store => store.get(trayItemsAtom).map(item => item.distanceM);

test('refuses a fourth item', () => {
  const store = createStoreWithTwoItems();
  addKindergarten(store, 'K3');

  expect(addKindergarten(store, 'K4')).toBe('limit_reached');
  expect(getIds(store)).toEqual(['K1', 'K2', 'K3']);
});

test('reports a duplicate even when the tray is full', () => {
  const store = createStoreWithTwoItems();
  addKindergarten(store, 'K3');

  expect(addKindergarten(store, 'K1')).toBe('duplicate');
});

test('shows exact distances from a GPS fix while it is in memory', () => {
  expect(getDistances(createStoreWithTwoItems())).toEqual([111, 667]);
});

test('stores distances from a GPS fix rounded up to 500 m', () => {
  const storedValues = new Map();
  createStoreWithTwoItems(storedValues);

  expect(createAppStore(storedValues).get(trayItemsAtom)).toMatchObject([
    {distanceM: 500, isDistanceRounded: true},
    {distanceM: 1000, isDistanceRounded: true},
  ]);
});

test('rewrites every stored distance when the centre changes', () => {
  const storedValues = new Map();
  const store = createStoreWithTwoItems(storedValues);

  store.set(searchCentreAtom, ADDRESS_CENTRE);
  store.set(storeTrayDistancesAtom);

  expect(getDistances(createAppStore(storedValues))).toEqual([1001, 445]);
});

test('stores no coordinate', () => {
  const storedValues = new Map();
  createStoreWithTwoItems(storedValues);

  expect(storedValues.get('compareTray')).not.toMatch(/"lat"|"lng"|:37\.5\d*[,}]/);
});

test('keeps the name of a dropped item until the notice is dismissed', () => {
  const storedValues = new Map();
  createStoreWithTwoItems(storedValues).set(dropTrayItemAtom, 'K1');

  const relaunchedStore = createAppStore(storedValues);
  expect(getIds(relaunchedStore)).toEqual(['K2']);
  expect(relaunchedStore.get(droppedTrayNamesAtom)).toEqual(['K1유치원']);
});

test('loses only the damaged item', () => {
  const storedValues = new Map();
  createStoreWithTwoItems(storedValues);
  storedValues.set('compareTray', storedValues.get('compareTray').replace('"K1유치원"', '7'));

  expect(getIds(createAppStore(storedValues))).toEqual(['K2']);
});

test('keeps the stored distances until every item has coordinates', () => {
  const storedValues = new Map();
  createStoreWithTwoItems(storedValues);

  const relaunchedStore = createAppStore(storedValues);
  relaunchedStore.set(searchCentreAtom, ADDRESS_CENTRE);
  relaunchedStore.set(storeTrayDistancesAtom);

  expect(getDistances(createAppStore(storedValues))).toEqual([500, 1000]);
});
