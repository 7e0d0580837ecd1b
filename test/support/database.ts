import {randomBytes} from 'node:crypto';

import {
  createDatabase,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/database';
import {connectDatabase, type Database} from '../../server/src/database/connection';
import {migrateDatabase} from '../../server/src/database/migrate';

export interface TestDatabase extends Database {
  url: string;
  drop: () => Promise<void>;
}

/** Creates a migrated, empty database. The caller must `drop` it. */
export async function createTestDatabase({locale}: {locale?: string} = {}): Promise<TestDatabase> {
  const name = `naranhi_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabase(url, locale);
  const database = connectDatabase(url);
  await migrateDatabase(database);

  return {
    ...database,
    url,
    drop: async () => {
      await database.close();
      await dropDatabase(url);
    },
  };
}
