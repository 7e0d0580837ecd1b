import closeWithGrace from 'close-with-grace';

import {buildApp} from './app';
import {exitWithFailure} from './cli/describeFailure';
import {systemClock} from './clock';
import {connectDatabase} from './database/connection';
import {migrateDatabase} from './database/migrate';
import {createLogger} from './logger';
import {readDatabaseUrl, readServerSettings} from './settings';

const QUERY_TIMEOUT_MS = 8000;
const SHUTDOWN_TIMEOUT_MS = 15_000;

async function startServer(): Promise<void> {
  const databaseUrl = readDatabaseUrl(process.env);
  const settings = readServerSettings(process.env);
  const logger = createLogger();

  // Migrations get a pool of their own because they may exceed QUERY_TIMEOUT_MS.
  const migrationDatabase = connectDatabase(databaseUrl);
  await migrateDatabase(migrationDatabase).finally(migrationDatabase.close);

  const database = connectDatabase(databaseUrl, {queryTimeoutMs: QUERY_TIMEOUT_MS});
  const app = buildApp({database, clock: systemClock, logger, settings});
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger}, async ({err, signal}) => {
    if (err) logger.fatal({err}, 'Shutting down after an uncaught error');
    else logger.info({signal}, 'Shutting down');
    await app.close();
    await database.close();
  });
  await app.listen({host: settings.host, port: settings.port});
}

await startServer().catch(exitWithFailure);
