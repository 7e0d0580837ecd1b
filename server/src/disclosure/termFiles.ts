import fs from 'node:fs/promises';
import path from 'node:path';

import {uniq} from 'es-toolkit';

import {OperatorError} from '../operatorError';
import type {ReportProgress} from '../progress';
import {isTableFile, readTables} from '../tabular/readTables';
import type {Table} from '../tabular/table';

/** Hidden files, and the lock file that Excel keeps beside an open workbook. */
const IGNORED_FILE_PATTERN = /^(\.|~\$)/;
/** A download is named like `일반 현황_20261_서울특별시.xlsx`. Its rows state no term. */
const TERM_IN_FILE_NAME_PATTERN = /(?<!\d)20\d\d[12](?!\d)/;

/** Returns `sourcePath` if it is a file, else the table files in that directory. */
export async function listTermFiles(sourcePath: string): Promise<string[]> {
  if (!(await fs.stat(sourcePath)).isDirectory()) return [sourcePath];
  const fileNames = (await fs.readdir(sourcePath))
    .filter(fileName => isTableFile(fileName) && !IGNORED_FILE_PATTERN.test(fileName))
    .sort();
  if (fileNames.length === 0) {
    throw new OperatorError(`${sourcePath} contains no JSON, CSV or Excel file.`);
  }

  const terms = uniq(fileNames.flatMap(name => TERM_IN_FILE_NAME_PATTERN.exec(name) ?? []));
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
