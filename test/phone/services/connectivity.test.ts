import {waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, NativeModules} from 'react-native';

import {createNetInfoConnectivity} from '@/services/connectivity/netInfoConnectivity';

const CONNECTED_STATE = {type: 'wifi', isConnected: true, details: {}};
const DISCONNECTED_STATE = {type: 'none', isConnected: false, details: null};

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(CONNECTED_STATE);
  unsubscribe = createNetInfoConnectivity().subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
});

afterEach(() => unsubscribe());

test('reports online although reachability is unknown', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports a lost connection', () => {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', DISCONNECTED_STATE);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('stops reporting after unsubscribe', () => {
  unsubscribe();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', DISCONNECTED_STATE);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('sends no reachability probe', () => {
  expect(fetchSpy).not.toHaveBeenCalled();
});
