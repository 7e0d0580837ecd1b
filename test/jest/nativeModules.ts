// Only the native halves are replaced, so tests run each library's own JavaScript.
import {NativeModules, UIManager} from 'react-native';

function createEventEmitterMethods() {
  return {addListener: jest.fn(), removeListeners: jest.fn()};
}

Object.assign(NativeModules, {
  PermissionsAndroid: {checkPermission: jest.fn(), requestMultiplePermissions: jest.fn()},
  RNCConfigModule: {getConfig: jest.fn()},
  RNCNetInfo: {...createEventEmitterMethods(), configure: jest.fn(), getCurrentState: jest.fn()},
  RNCWebViewModule: {shouldStartLoadWithLockIdentifier: jest.fn()},
  RNFusedLocation: {
    ...createEventEmitterMethods(),
    getCurrentPosition: jest.fn(),
    requestAuthorization: jest.fn(),
  },
  RNMapsAirModule: {},
  RNShare: {getConstants: () => ({}), open: jest.fn(), shareSingle: jest.fn()},
});

// On iOS, react-native-maps detects the Google pod by this view manager.
jest.mocked(UIManager.hasViewManagerConfig).mockImplementation(name => name === 'AIRGoogleMap');
