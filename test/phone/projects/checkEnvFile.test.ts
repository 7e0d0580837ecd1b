import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'naranhi-env-'));
afterAll(() => rmSync(temporaryDirectory, {recursive: true}));

function writeEnvFile(content: string) {
  const envFile = path.join(temporaryDirectory, '.env');
  writeFileSync(envFile, content);
  return envFile;
}

function runCheck(buildType: 'Debug' | 'Release', envFile: string) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/checkEnvFile.ts', buildType], {
    env: {...process.env, ENVFILE: envFile},
    encoding: 'utf8',
  });
}

test('accepts .env.example for a debug build', () => {
  expect(runCheck('Debug', '.env.example').status).toBe(0);
});

test('accepts an HTTPS address without Maps keys for a release build', () => {
  expect(runCheck('Release', writeEnvFile('API_URL="https://api.example.com"')).status).toBe(0);
});

test.each(['', 'API_URL=https://', 'API_URL=http://api.example.com'])(
  'rejects "%s" for a release build',
  content => {
    expect(runCheck('Release', writeEnvFile(content))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('must be a URL that starts with https://,'),
    });
  },
);

test('rejects a missing file', () => {
  expect(runCheck('Debug', '.env.missing')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Copy .env.example to .env.missing'),
  });
});

test('rejects a server setting, which would be compiled into the app', () => {
  const envFile = writeEnvFile('API_URL=https://api.example.com\nDATABASE_URL=postgres:///naranhi');

  expect(runCheck('Release', envFile)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Remove DATABASE_URL'),
  });
});
