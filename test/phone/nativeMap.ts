import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

/** Returns the host view of the Google map. It renders no children until it emits `mapReady`. */
export function getNativeMap() {
  const viewName = Platform.OS === 'ios' ? 'RNMapsGoogleMapView' : 'RNMapsMapView';
  return screen.UNSAFE_root.find(node => node.type === viewName);
}
