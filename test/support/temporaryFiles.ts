import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import {onTestFinished} from 'vitest';

/** Creates a directory that is deleted when the running test finishes. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'naranhi-'));
  onTestFinished(() => fs.rm(directory, {recursive: true}));
  return directory;
}

/** Writes a file that is deleted when the running test finishes, and returns its path. */
export async function writeTemporaryFile(
  fileName: string,
  content: string | Uint8Array,
): Promise<string> {
  const filePath = path.join(await createTemporaryDirectory(), fileName);
  await fs.writeFile(filePath, content);
  return filePath;
}
