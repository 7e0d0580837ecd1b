import {existsSync, readFileSync} from 'node:fs';

import {XMLParser} from 'fast-xml-parser';

import {darkTheme, lightTheme} from '@/theme/theme';

const MAIN_DIRECTORY = 'android/app/src/main';

function parseXmlFile(filePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tagName => tagName === 'uses-permission',
  });
  return parser.parse(readFileSync(filePath), true);
}

function listLibraryPermissions(): string[] {
  const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(manifestPath))
    .flatMap(manifestPath => parseXmlFile(manifestPath).manifest['uses-permission'] ?? [])
    .map(permission => permission.name);
}

const {manifest} = parseXmlFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const permissions: {name: string; node?: string}[] = manifest['uses-permission'];

test('requests only internet, network state and foreground location', () => {
  expect(permissions.filter(({node}) => node !== 'remove').map(({name}) => name)).toEqual([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
});

test.each(listLibraryPermissions())('requests or removes library permission %s', permissionName => {
  expect(permissions.map(({name}) => name)).toContain(permissionName);
});

test('declares the package query for KakaoTalk', () => {
  expect(manifest.queries.package.name).toBe('com.kakao.talk');
});

test("leaves cleartext to React Native's placeholder, which is false in release", () => {
  expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(manifest.application).not.toHaveProperty('networkSecurityConfig');
});

test('disables backups', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('excludes stored files from %s', ruleName => {
  const rules = parseXmlFile(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);

  expect(rules['data-extraction-rules'][ruleName].exclude).toContainEqual({
    domain: 'file',
    path: '.',
  });
});

test.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])('%s has the colours of the theme', (directoryName, {colors}) => {
  const {resources} = parseXmlFile(`${MAIN_DIRECTORY}/res/${directoryName}/colors.xml`);

  expect(resources.color).toEqual([
    {name: 'surface', '#text': colors.surface},
    {name: 'accent', '#text': colors.accent},
  ]);
});
