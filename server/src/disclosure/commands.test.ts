import fs from 'node:fs/promises';
import path from 'node:path';

import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';

import {writeTermFiles} from '../../../dev/sample/disclosure';
import {generateKindergartens} from '../../../dev/sample/kindergartens';
import {runDataCommand} from '../../../test/support/commands';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {clearCatalogue, loadKindergartens} from '../../../test/support/disclosure';
import {createTemporaryDirectory} from '../../../test/support/temporaryFiles';
import {DATASET_NAMES} from './datasets';

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(() => clearCatalogue(database));
afterAll(() => database.drop());

function runCommand(...args: string[]) {
  return runDataCommand(args, {environment: {DATABASE_URL: database.url}});
}

async function writeTermDirectory(extraFiles: Record<string, string> = {}) {
  const directory = await createTemporaryDirectory();
  await writeTermFiles(directory, generateKindergartens(5), '2026-1');
  for (const [fileName, content] of Object.entries(extraFiles)) {
    await fs.writeFile(path.join(directory, fileName), content);
  }
  return directory;
}

test('import-term reports each dataset of a directory', async () => {
  const {stdout} = await runCommand('import-term', await writeTermDirectory(), '--term', '2026-1');
  expect(stdout).toContain('Term 2026-1: 5 kindergartens loaded (0 kept their id, 5 new)');
  for (const name of DATASET_NAMES) expect(stdout).toContain(`${name}: 5 rows`);
});

test('import-term reads a single file', async () => {
  const filePath = path.join(await writeTermDirectory(), '05.json');
  await runCommand('import-term', filePath, '--term', '2026-1');
  expect(await loadKindergartens(database)).toHaveLength(5);
});

test('import-term ignores hidden files, lock files and other formats', async () => {
  const directory = await writeTermDirectory({'._05.json': '\0', '~$05.xlsx': 'x', 'a.pdf': 'x'});
  const {stdout} = await runCommand('import-term', directory, '--term', '2026-1');
  expect(stdout).toContain('Skipped: 0');
});

test('import-term loads nothing if one file is damaged', async () => {
  const directory = await writeTermDirectory({'22.json': '{"header": ['});
  expect(await runCommand('import-term', directory, '--term', '2026-1')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('22.json'),
  });
  expect(await loadKindergartens(database)).toEqual([]);
});

test('import-term rejects a directory with the downloads of two terms', async () => {
  const directory = await writeTermDirectory({
    '일반 현황_20252.csv': '',
    '일반 현황_20261.csv': '',
  });
  const {stderr} = await runCommand('import-term', directory, '--term', '2026-1');
  expect(stderr).toContain('contains files of terms 2025-2, 2026-1');
});

test('import-term rejects a malformed term', async () => {
  expect(await runCommand('import-term', '.', '--term', '2026-3')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Expected a term such as 2025-1'),
  });
});

test('rollback names the removed and the restored release', async () => {
  const directory = await writeTermDirectory();
  await runCommand('import-term', directory, '--term', '2026-1');
  await runCommand('import-term', directory, '--term', '2026-2');
  expect((await runCommand('rollback')).stdout).toBe(
    'Removed the release "Term 2026-2" and restored "Term 2026-1".\n',
  );
});
