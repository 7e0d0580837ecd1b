import type {
  LocationPermission,
  LocationProvider,
  PositionResult,
} from '@/services/location/LocationProvider';

import {createAppStore} from '../../test/support/deviceStorage';
import {
  locationStatusAtom,
  POSITION_TIMEOUT_MS,
  selectAddressAtom,
  selectCurrentLocationAtom,
} from './location';
import {searchCentreAtom} from './searchCentre';

const FIX = {status: 'located', coordinates: {lat: 37.5665, lng: 126.978}, accuracyM: 20} as const;
const ADDRESS = {label: '부산광역시 연제구 중앙대로 1001', lat: 35.1798, lng: 129.075};

function buildProvider(overrides: Partial<LocationProvider> = {}): LocationProvider {
  return {
    requestPermission: async () => 'granted',
    getPosition: async () => FIX,
    openAppSettings: jest.fn(),
    openLocationSettings: jest.fn(),
    ...overrides,
  };
}

function resolveAfter<T>(delayMs: number, value: T): Promise<T> {
  return new Promise(resolve => setTimeout(() => resolve(value), delayMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [20, false],
  [2000, true],
])(
  'a fix accurate to %i m becomes the centre with isApproximate %s',
  async (accuracyM, isApproximate) => {
    const store = createAppStore();

    await store.set(
      selectCurrentLocationAtom,
      buildProvider({getPosition: async () => ({...FIX, accuracyM})}),
    );

    expect(store.get(searchCentreAtom)).toEqual({...FIX.coordinates, source: 'gps', isApproximate});
    expect(store.get(locationStatusAtom)).toBe('idle');
  },
);

test('a fix writes nothing to device storage', async () => {
  const storedValues = new Map<string, string>();

  await createAppStore(storedValues).set(selectCurrentLocationAtom, buildProvider());

  expect(storedValues.size).toBe(0);
});

test.each<LocationPermission>(['denied', 'blocked', 'disabled'])(
  'no fix is requested when permission is %s',
  async permission => {
    const store = createAppStore();
    const getPosition = jest.fn();

    await store.set(
      selectCurrentLocationAtom,
      buildProvider({requestPermission: async () => permission, getPosition}),
    );

    expect(store.get(locationStatusAtom)).toBe(permission);
    expect(getPosition).not.toHaveBeenCalled();
  },
);

test.each(['requestPermission', 'getPosition'])(
  'a rejected %s counts as unavailable',
  async methodName => {
    const store = createAppStore();
    const provider = buildProvider({[methodName]: () => Promise.reject(new Error('Native error'))});

    await store.set(selectCurrentLocationAtom, provider);

    expect(store.get(locationStatusAtom)).toBe('unavailable');
  },
);

test('times out when the provider never answers', async () => {
  const store = createAppStore();
  void store.set(
    selectCurrentLocationAtom,
    buildProvider({getPosition: () => new Promise(() => {})}),
  );

  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS - 1);
  expect(store.get(locationStatusAtom)).toBe('locating');

  await jest.advanceTimersByTimeAsync(1);
  expect(store.get(locationStatusAtom)).toBe('timeout');
});

test('time spent on the permission prompt does not count towards the timeout', async () => {
  const store = createAppStore();
  const provider = buildProvider({
    requestPermission: () => resolveAfter(2 * POSITION_TIMEOUT_MS, 'granted'),
  });

  void store.set(selectCurrentLocationAtom, provider);
  await jest.runAllTimersAsync();

  expect(store.get(searchCentreAtom)).toMatchObject(FIX.coordinates);
});

test.each<PositionResult>([FIX, {status: 'timeout'}])(
  'a late $status result does not affect an address selected since',
  async lateResult => {
    const store = createAppStore();
    void store.set(
      selectCurrentLocationAtom,
      buildProvider({getPosition: () => resolveAfter(5000, lateResult)}),
    );
    await jest.advanceTimersByTimeAsync(1000);

    store.set(selectAddressAtom, ADDRESS);
    await jest.runAllTimersAsync();

    expect(store.get(searchCentreAtom)).toEqual({...ADDRESS, source: 'address'});
    expect(store.get(locationStatusAtom)).toBe('idle');
  },
);

test('a failed fix keeps the current centre', async () => {
  const store = createAppStore();
  store.set(selectAddressAtom, ADDRESS);

  await store.set(
    selectCurrentLocationAtom,
    buildProvider({getPosition: async () => ({status: 'unavailable'})}),
  );

  expect(store.get(searchCentreAtom)).toMatchObject(ADDRESS);
});
