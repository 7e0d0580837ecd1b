import {exitWithFailure} from '../../server/src/cli/describeFailure';
import {createTestDatabase} from './database';

/** A global set-up that reports an unusable PostgreSQL once, before every test would fail on it. */
export default async function checkPostgres(): Promise<void> {
  const database = await createTestDatabase().catch(exitWithFailure);
  await database.drop();
}
