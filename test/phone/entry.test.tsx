import {act, fireEvent, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {AppRegistry, BackHandler, DeviceEventEmitter, Linking, NativeModules} from 'react-native';
import {configureReanimatedLogger, ReanimatedLogLevel} from 'react-native-reanimated';

import {buildKindergartenDetail} from '../support/kindergartens';
import {buildSearchResult} from '../support/searchResults';
import {getNativeMap} from './nativeMap';
import {describePlatform} from './platform';

const FIRST = {id: 'K1', name: '하늘빛유치원', lat: 37.568, lng: 126.974};
const SECOND = {id: 'K2', name: '별빛유치원', lat: 37.562, lng: 126.983};
const RESPONSES_BY_PATH: Record<string, unknown> = {
  '/kindergartens': {
    kindergartens: [buildSearchResult(FIRST), buildSearchResult(SECOND)],
    effectiveRadiusKm: 1,
    dataTerm: '2026-1',
  },
  '/kindergartens/K1': buildKindergartenDetail(FIRST),
  '/kindergartens/K2': buildKindergartenDetail(SECOND),
  '/kindergartens/K1/reviews': {supported: true, reviews: []},
  '/kindergartens/by-name': {kindergartens: []},
  '/geocode': {suggestions: [{label: '세종대로 110', lat: 37.5665, lng: 126.978}]},
};

// index.js creates its services once, so each test clears the MMKV files that they opened.
jest.mock('react-native-mmkv', () => {
  const {createMMKV} = jest.requireActual('react-native-mmkv');
  return {
    createMMKV(configuration: object) {
      const file = createMMKV(configuration);
      mockStorageFiles.push(file);
      return file;
    },
  };
});
const mockStorageFiles: {clearAll(): void}[] = [];

const httpAdapter = jest.fn(async config => ({status: 200, data: RESPONSES_BY_PATH[config.url]}));

function mockNativeResults() {
  const {PermissionsAndroid, RNCConfigModule, RNCNetInfo, RNFusedLocation} = NativeModules;
  RNCConfigModule.getConfig.mockReturnValue({
    config: {
      API_URL: 'https://api.example.com',
      GOOGLE_MAPS_ANDROID_API_KEY: 'key',
      GOOGLE_MAPS_IOS_API_KEY: 'key',
    },
  });
  RNCNetInfo.getCurrentState.mockResolvedValue({type: 'wifi', isConnected: true});
  PermissionsAndroid.checkPermission.mockResolvedValue(true);
  RNFusedLocation.requestAuthorization.mockResolvedValue('granted');
  RNFusedLocation.getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({coords: {latitude: 37.5665, longitude: 126.978, accuracy: 10}}),
  );
}

/** Runs index.js and returns the component that it registers under the native projects' name. */
function loadRootComponent() {
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index.js');
  const [, getRootComponent] = registerSpy.mock.calls.find(([name]) => name === 'Naranhi')!;
  return getRootComponent();
}

// Reanimated warns on every render about the dependency arrays that bottom-sheet passes.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
axios.defaults.adapter = httpAdapter;
mockNativeResults();
const Root = loadRootComponent();

beforeEach(async () => {
  jest.useFakeTimers();
  mockStorageFiles.forEach(file => file.clearAll());
  render(<Root />);
  await pressButton('Use my location');
});

async function advanceTimers() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await advanceTimers();
}

async function openFirstDetail() {
  await pressButton(new RegExp(`^${FIRST.name}`));
}

test('searches the configured API around the GPS fix', async () => {
  expect(await screen.findByText('2 within 1 km')).toBeOnTheScreen();
  expect(httpAdapter.mock.lastCall![0]).toMatchObject({
    baseURL: 'https://api.example.com',
    params: {lat: 37.5665, lng: 126.978},
  });
});

test('walks from search through detail to compare', async () => {
  await pressButton(`+ compare: ${SECOND.name}`);
  await openFirstDetail();
  await pressButton('Add to compare');

  expect(await screen.findByLabelText(/^Area per child, 하늘빛유치원: 2.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Area per child, 별빛유치원: 2.00/)).toBeOnTheScreen();
});

test('shares the comparison through the system sheet when KakaoTalk is missing', async () => {
  const {RNShare} = NativeModules;
  RNShare.shareSingle.mockRejectedValue(new Error('com.kakao.talk is not installed'));
  RNShare.open.mockResolvedValue({success: true, message: 'OK'});
  await pressButton(`+ compare: ${FIRST.name}`);
  await pressButton(`+ compare: ${SECOND.name}`);

  await pressButton('Share');

  expect(RNShare.open.mock.lastCall[0].message).toContain(`2. ${SECOND.name}`);
});

test('opens detail from a map pin', async () => {
  await pressButton('Map');
  fireEvent(getNativeMap(), 'mapReady');

  fireEvent.press(screen.getByLabelText(new RegExp(`^${FIRST.name}`)));

  expect(await screen.findByRole('button', {name: 'Add to compare'})).toBeOnTheScreen();
});

test('dials from detail', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await openFirstDetail();
  await pressButton(/^Call/);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:02-000-0100');
});

test('searches around a typed address', async () => {
  await pressButton(/^Address:/);
  fireEvent.changeText(screen.getByLabelText('Address or kindergarten name'), '세종대로');
  await advanceTimers();
  await pressButton(/세종대로 110/);

  expect(screen.getByRole('button', {name: 'Address: 세종대로 110'})).toBeOnTheScreen();
});

describePlatform('android', () => {
  async function pressBackButton() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTimers();
  }

  test('the back button closes address entry', async () => {
    await pressButton(/^Address:/);
    expect(screen.getByLabelText('Address or kindergarten name')).toBeOnTheScreen();

    await pressBackButton();

    expect(screen.queryByLabelText('Address or kindergarten name')).toBeNull();
  });

  test('the back button dismisses a sheet without leaving the app', async () => {
    const exitSpy = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    await pressButton('Filters');

    await pressBackButton();
    expect(exitSpy).not.toHaveBeenCalled();

    await pressBackButton();
    expect(exitSpy).toHaveBeenCalled();
  });
});
