import fs from 'node:fs/promises';
import path from 'node:path';

import {FileMigrationProvider, Migrator} from 'kysely';

import type {Database} from './connection';

/** Applies pending migrations. Concurrent callers wait on Kysely's migration lock. */
export async function migrateDatabase({queries}: Database): Promise<void> {
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const provider = new FileMigrationProvider({fs, path, migrationFolder});
  const {error} = await new Migrator({db: queries, provider}).migrateToLatest();
  if (error) throw error;
}
