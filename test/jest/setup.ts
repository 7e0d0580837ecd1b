jest.mock('react-native-localize', () => ({findBestLanguageTag: () => ({languageTag: 'en'})}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{default: unknown}>('react-native-safe-area-context/jest/mock').default,
);
