import {randomBytes} from 'node:crypto';

import {
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../dev/database';
import {connectDatabase, type Database} from '../../server/src/database/connection';
import {migrateDatabase} from '../../server/src/database/migrate';

export interface TestDatabase extends Database {
  url: string;
  drop: () => Promise<void>;
}

/** Creates a migrated, empty database. The caller must `drop` it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `naranhi_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await runMaintenanceStatement(url, `create database ${name} template template0 encoding 'UTF8'`);
  const database = connectDatabase(url);
  await migrateDatabase(database);

  return {
    ...database,
    url,
    drop: async () => {
      await database.close();
      await runMaintenanceStatement(url, `drop database ${name} with (force)`);
    },
  };
}
