import {existsSync, readFileSync} from 'node:fs';

import plist from 'plist';
import xcode from 'xcode';

import {LANGUAGES} from '@/i18n/i18n';
import {typography} from '@/theme/theme';

const FONT_FILE_NAMES = [
  ...new Set(Object.values(typography).map(({fontFamily}) => `${fontFamily}.otf`)),
];

function readAppFile(fileName: string) {
  return readFileSync(`ios/Naranhi/${fileName}`, 'utf8');
}

const infoPlist = plist.parse(readAppFile('Info.plist'));
const purposeKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
const project = xcode.project('ios/Naranhi.xcodeproj/project.pbxproj').parseSync();
const resourceComments = project.pbxResourcesBuildPhaseObj().files.map(file => file.comment);
const sourceComments = project.pbxSourcesBuildPhaseObj().files.map(file => file.comment);

test('has purpose strings only for foreground location and for APIs that libraries link', () => {
  expect(purposeKeys).toEqual([
    'NSLocationAlwaysAndWhenInUseUsageDescription', // react-native-geolocation-service
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription', // react-native-share
  ]);
});

test('has no background modes', () => {
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('has no exception to App Transport Security', () => {
  expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
});

test('compiles the scene delegate that the scene manifest names', () => {
  const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
  ]);
  expect(sourceComments).toContain('SceneDelegate.swift in Sources');
});

test.each(LANGUAGES)('has the display name and the purpose strings in %s', language => {
  const strings = readAppFile(`${language}.lproj/InfoPlist.strings`);

  for (const key of ['CFBundleDisplayName', ...purposeKeys]) {
    expect(strings).toContain(`"${key}" = "`);
  }
});

test.each(FONT_FILE_NAMES)('bundles and registers %s', fileName => {
  expect(existsSync(`src/assets/fonts/${fileName}`)).toBe(true);
  expect(resourceComments).toContain(`${fileName} in Resources`);
  expect(infoPlist.UIAppFonts).toContain(fileName);
});

test('bundles a privacy manifest that declares no tracking', () => {
  expect(resourceComments).toContain('PrivacyInfo.xcprivacy in Resources');
  expect(plist.parse(readAppFile('PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
});

test("excludes MMKV's directory from backups", () => {
  const appDelegate = readAppFile('AppDelegate.swift');

  expect(appDelegate).toContain('appendingPathComponent("mmkv"');
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});
