// Runs the steps of a native release build that need neither Xcode nor the Android SDK.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {findBundledPackages} from '../../dev/licences/bundledPackages';
import licences from '../../src/assets/licences.json';
import {findForbiddenSources} from './forbiddenSources';
import {
  buildReleaseBundle,
  type PlatformName,
  PLATFORMS,
  REPOSITORY_ROOT,
  runReactNativeCli,
} from './releaseBundle';

const HERMES_COMPILER_PATH = path.join(
  REPOSITORY_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

interface AutolinkingConfig {
  dependencies: Record<string, {name: string; platforms: Record<PlatformName, object | null>}>;
}

function checkAutolinking(): void {
  const config = JSON.parse(runReactNativeCli('config')) as AutolinkingConfig;
  const libraries = Object.values(config.dependencies);
  if (libraries.length === 0) throw new Error('Autolinking found no native libraries');
  for (const {name, platforms} of libraries) {
    const missingPlatform = PLATFORMS.find(platform => !platforms[platform]);
    if (missingPlatform) throw new Error(`${name} is not autolinked for ${missingPlatform}`);
  }
  console.log(`autolinking: ${libraries.length} native libraries on both platforms`);
}

function checkCodegen(outputDirectory: string): void {
  runReactNativeCli('codegen', '--platform=all', `--outputPath=${outputDirectory}`);
  console.log('codegen: generated for both platforms');
}

function checkSources(platform: PlatformName, sourcePaths: string[]): void {
  const forbiddenPaths = findForbiddenSources(sourcePaths);
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle must not contain:\n${forbiddenPaths.join('\n')}`);
  }
}

function checkLicences(sourcePaths: string[]): void {
  const packageNames = [...findBundledPackages(sourcePaths).keys()];
  const unlistedNames = packageNames.filter(name => !licences.some(entry => entry.name === name));
  if (unlistedNames.length > 0) {
    throw new Error(`licences.json lacks ${unlistedNames.join(', ')}: run npm run licences`);
  }
}

function checkBundle(platform: PlatformName, outputDirectory: string): void {
  const {bundlePath, sourcePaths} = buildReleaseBundle(platform, outputDirectory);
  checkSources(platform, sourcePaths);
  checkLicences(sourcePaths);

  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  const hermesFlags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(HERMES_COMPILER_PATH, [...hermesFlags, '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ` +
      `${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'naranhi-check-phone-'));
try {
  checkAutolinking();
  checkCodegen(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(platform, outputDirectory);
} finally {
  rmSync(outputDirectory, {recursive: true});
}
