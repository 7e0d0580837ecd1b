import {findForbiddenSources} from '../forbiddenSources';

test('finds development, test, server and web modules', () => {
  const sourcePaths = [
    'dev/preview/main.tsx',
    'test/support/kindergartens.ts',
    'server/src/clock.ts',
    'node_modules/react-native-web/dist/index.js',
  ];

  expect(findForbiddenSources(sourcePaths)).toEqual(sourcePaths);
});

test('allows modules with similar paths', () => {
  const sourcePaths = [
    'src/services/Services.ts',
    'node_modules/react-native-webview/src/index.ts',
    'node_modules/library/dev/index.js',
  ];

  expect(findForbiddenSources(sourcePaths)).toEqual([]);
});
