import {Linking, NativeModules} from 'react-native';
import {PositionError} from 'react-native-geolocation-service';

import {deviceLocationProvider as provider} from '@/services/location/deviceLocationProvider';

import {describePlatform} from '../platform';

const {PermissionsAndroid, RNFusedLocation} = NativeModules;
const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';

function mockPositionError(code: PositionError) {
  RNFusedLocation.getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({code, message: ''}),
  );
}

beforeEach(() => {
  RNFusedLocation.getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({coords: {latitude: 37.5, longitude: 127, accuracy: 12}}),
  );
});

test('returns the coordinates and accuracy of a fix', async () => {
  expect(await provider.getPosition(5000)).toEqual({
    status: 'located',
    coordinates: {lat: 37.5, lng: 127},
    accuracyM: 12,
  });
});

test('limits the duration of the request and the age of a cached fix', async () => {
  await provider.getPosition(5000);

  const [options] = RNFusedLocation.getCurrentPosition.mock.lastCall;
  expect(options).toMatchObject({timeout: 5000, maximumAge: 30_000});
});

test.each([
  ['PERMISSION_DENIED', 'denied'],
  ['TIMEOUT', 'timeout'],
  ['PLAY_SERVICE_NOT_AVAILABLE', 'unavailable'],
  ['SETTINGS_NOT_SATISFIED', 'unavailable'],
  ['INTERNAL_ERROR', 'unavailable'],
] as const)('maps error %s to %s', async (errorName, status) => {
  mockPositionError(PositionError[errorName]);

  expect(await provider.getPosition(5000)).toEqual({status});
});

describePlatform('android', () => {
  test.each([
    {fine: 'granted', coarse: 'granted', expected: 'granted'},
    {fine: 'denied', coarse: 'granted', expected: 'granted'},
    {fine: 'denied', coarse: 'denied', expected: 'denied'},
    {fine: 'never_ask_again', coarse: 'never_ask_again', expected: 'blocked'},
  ])('maps fine $fine and coarse $coarse to $expected', async ({fine, coarse, expected}) => {
    PermissionsAndroid.checkPermission.mockResolvedValue(false);
    PermissionsAndroid.requestMultiplePermissions.mockResolvedValue({
      [FINE_PERMISSION]: fine,
      [COARSE_PERMISSION]: coarse,
    });

    expect(await provider.requestPermission()).toBe(expected);
    expect(PermissionsAndroid.requestMultiplePermissions).toHaveBeenCalledWith([
      FINE_PERMISSION,
      COARSE_PERMISSION,
    ]);
  });

  test('does not prompt again once approximate location is granted', async () => {
    PermissionsAndroid.checkPermission.mockImplementation(async name => name === COARSE_PERMISSION);

    expect(await provider.requestPermission()).toBe('granted');
    expect(PermissionsAndroid.requestMultiplePermissions).not.toHaveBeenCalled();
  });

  test('maps POSITION_UNAVAILABLE to disabled', async () => {
    mockPositionError(PositionError.POSITION_UNAVAILABLE);

    expect(await provider.getPosition(5000)).toEqual({status: 'disabled'});
  });

  test("opens the system's location settings", async () => {
    await provider.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describePlatform('ios', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['disabled', 'disabled'],
  ])('maps authorization %s to %s', async (authorization, expected) => {
    RNFusedLocation.requestAuthorization.mockResolvedValue(authorization);

    expect(await provider.requestPermission()).toBe(expected);
    expect(RNFusedLocation.requestAuthorization).toHaveBeenCalledWith('whenInUse');
  });

  test('maps POSITION_UNAVAILABLE to unavailable', async () => {
    mockPositionError(PositionError.POSITION_UNAVAILABLE);

    expect(await provider.getPosition(5000)).toEqual({status: 'unavailable'});
  });

  test("opens the app's settings in place of the system's location settings", async () => {
    await provider.openLocationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
