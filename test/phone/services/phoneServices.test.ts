import {Platform} from 'react-native';

import {GoogleMapView} from '@/services/map/GoogleMapView';
import {createPhoneServices} from '@/services/phoneServices';

const API_URL = 'https://api.example.com';
const [OWN_KEY_NAME, OTHER_KEY_NAME] =
  Platform.OS === 'android'
    ? ['GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY']
    : ['GOOGLE_MAPS_IOS_API_KEY', 'GOOGLE_MAPS_ANDROID_API_KEY'];

test('provides the map when this platform has a key', () => {
  expect(createPhoneServices({API_URL, [OWN_KEY_NAME]: 'key'}).MapView).toBe(GoogleMapView);
});

test('provides no map when only the other platform has a key', () => {
  const config = {API_URL, [OWN_KEY_NAME]: '', [OTHER_KEY_NAME]: 'key'};

  expect(createPhoneServices(config).MapView).toBeNull();
});

test('throws when API_URL is missing', () => {
  expect(() => createPhoneServices({})).toThrow('API_URL is not set');
});
