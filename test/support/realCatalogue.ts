import type {Kindergarten} from '@naranhi/core/api/kindergarten';

import {runDataCommand} from './commands';
import type {TestDatabase} from './database';
import {loadKindergartens} from './disclosure';
import {getRealDataPath} from './realData';

/** Runs an import command on a path in REAL_DATA_DIR and returns the resulting catalogue. */
export async function importRealData(
  database: TestDatabase,
  command: string,
  relativePath: string,
  ...options: string[]
): Promise<Kindergarten[]> {
  const {exitCode, stderr} = await runDataCommand(
    [command, getRealDataPath(relativePath), ...options],
    {
      environment: {DATABASE_URL: database.url},
    },
  );
  if (exitCode !== 0) throw new Error(`${command} ${relativePath} failed: ${stderr}`);
  return loadKindergartens(database);
}

export function importNationwideTerm(database: TestDatabase): Promise<Kindergarten[]> {
  return importRealData(
    database,
    'import-term',
    'kindergartens/2025-1-nationwide',
    '--term',
    '2025-1',
  );
}
