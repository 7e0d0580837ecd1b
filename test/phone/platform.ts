import {Platform} from 'react-native';

/** Declares tests that apply to one platform. The other platform's run does not list them. */
export function describePlatform(platform: 'android' | 'ios', declareTests: () => void): void {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
