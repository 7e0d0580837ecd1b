import {Platform} from 'react-native';
import type {NativeConfig} from 'react-native-config';

import {createHttpApi} from './api/httpApi';
import {NativeBrowserView} from './browser/NativeBrowserView';
import {createNetInfoConnectivity} from './connectivity/netInfoConnectivity';
import {deviceLocationProvider} from './location/deviceLocationProvider';
import {GoogleMapView} from './map/GoogleMapView';
import type {Services} from './Services';
import {kakaoTalkTarget} from './share/kakaoTalkTarget';
import {systemSheetTarget} from './share/systemSheetTarget';
import {createMmkvStorage} from './storage/mmkvStorage';

/** `config` holds the variables of the env file that the native build read. */
export function createPhoneServices(config: NativeConfig): Services {
  if (!config.API_URL) throw new Error('API_URL is not set. Add it to .env and rebuild the app.');
  const mapsApiKey = Platform.select({
    android: config.GOOGLE_MAPS_ANDROID_API_KEY,
    ios: config.GOOGLE_MAPS_IOS_API_KEY,
  });

  return {
    api: createHttpApi(config.API_URL),
    location: deviceLocationProvider,
    connectivity: createNetInfoConnectivity(),
    storage: createMmkvStorage(),
    messenger: kakaoTalkTarget,
    shareSheet: systemSheetTarget,
    // Mounting a Google map without a key crashes the native process.
    MapView: mapsApiKey ? GoogleMapView : null,
    BrowserView: NativeBrowserView,
  };
}
