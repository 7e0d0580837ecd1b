import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

export interface ReleaseBundle {
  bundlePath: string;
  /** Every bundled module, relative to the repository root. */
  sourcePaths: string[];
}

/** Runs a `react-native` command and returns its standard output. Throws if it fails. */
export function runReactNativeCli(...cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
  });
}

/** Bundles index.js with the options that Gradle and Xcode pass for a Hermes release build. */
export function buildReleaseBundle(platform: PlatformName, outputDirectory: string): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
  );
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {sources: string[]};
  return {bundlePath, sourcePaths: sources.map(source => path.relative(REPOSITORY_ROOT, source))};
}
