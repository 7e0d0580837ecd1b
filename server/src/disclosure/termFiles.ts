import fs from 'node:fs/promises';
import path from 'node:path';

import {compact, uniq} from 'es-toolkit';

import {OperatorError} from '../operatorError';
import type {ReportProgress} from '../progress';
import {isTableFile, readTables} from '../tabular/readTables';
import type {Table} from '../tabular/table';
import {findTermInFileName} from './cells';

/** Hidden files, and the lock file that Excel keeps beside an open workbook. */
const IGNORED_FILE_PATTERN = /^(\.|~\$)/;

/** Returns `sourcePath` if it is a file, else the table files in that directory. */
export async function listTermFiles(sourcePath: string): Promise<string[]> {
  if (!(await fs.stat(sourcePath)).isDirectory()) return [sourcePath];
  const fileNames = (await fs.readdir(sourcePath))
    .filter(fileName => isTableFile(fileName) && !IGNORED_FILE_PATTERN.test(fileName))
    .sort();
  if (fileNames.length === 0) {
    throw new OperatorError(`${sourcePath} contains no JSON, CSV or Excel file.`);
  }

  const terms = uniq(compact(fileNames.map(findTermInFileName)));
  if (terms.length > 1) {
    throw new OperatorError(
      `${sourcePath} contains files of terms ${terms.join(', ')}. Import each term separately.`,
    );
  }
  return fileNames.map(fileName => path.join(sourcePath, fileName));
}

export async function* readTermFiles(
  filePaths: string[],
  reportProgress: ReportProgress,
): AsyncGenerator<Table> {
  for (const [index, filePath] of filePaths.entries()) {
    reportProgress(`Reading ${path.basename(filePath)}`, index, filePaths.length);
    yield* await readTables(filePath);
  }
}
