import {once} from 'node:events';
import {createServer} from 'node:net';

import closeWithGrace from 'close-with-grace';
import {z} from 'zod';

import {buildApp} from '../server/src/app';
import {exitWithFailure} from '../server/src/cli/describeFailure';
import {systemClock} from '../server/src/clock';
import {connectDatabase} from '../server/src/database/connection';
import {migrateDatabase} from '../server/src/database/migrate';
import {createLogger} from '../server/src/logger';
import {OperatorError} from '../server/src/operatorError';
import {parseEnvironment, readServerSettings} from '../server/src/settings';
import {createDatabaseIfMissing, getDevelopmentDatabaseUrl} from './database';
import {startDevelopmentServer} from './previewServer/developmentServer';
import {loadSample} from './sample/loadSample';

const LOOPBACK_ADDRESS = '127.0.0.1';

const previewVariablesSchema = z.object({
  PREVIEW_PORT: z.coerce.number().int().min(1).max(65_535).default(8080),
});

async function startDevelopment(): Promise<void> {
  const settings = readServerSettings(process.env);
  const previewPort = parseEnvironment(previewVariablesSchema, process.env).PREVIEW_PORT;
  if (previewPort === settings.port) throw new OperatorError('PORT and PREVIEW_PORT must differ.');
  await assertPortIsFree(settings.port, 'PORT');
  await assertPortIsFree(previewPort, 'PREVIEW_PORT');

  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);

  console.log('Preparing the data…');
  const isSample = await loadSample(database, systemClock);
  const dataDescription = isSample
    ? 'Sample data: every kindergarten is fictional'
    : 'Imported data';

  const logger = createLogger('warn');
  const api = buildApp({database, clock: systemClock, logger, settings});
  const apiUrl = await api.listen({host: settings.host, port: settings.port});
  console.log('Building the preview…');
  const previewServer = await startDevelopmentServer(api, previewPort, dataDescription);

  closeWithGrace(async ({err}) => {
    if (err) console.error(err);
    await previewServer.stop();
    await api.close();
    await database.close();
  });
  console.log(`
  Preview  http://${LOOPBACK_ADDRESS}:${previewPort}
  API      ${apiUrl} (see /openapi.json)

  ${dataDescription}. Press Ctrl+C to stop.
`);
}

async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  try {
    await once(server, 'listening');
  } catch {
    throw new OperatorError(
      `Port ${port} is in use or reserved. Set ${variableName} to another port.`,
    );
  }
  await once(server.close(), 'close');
}

await startDevelopment().catch(exitWithFailure);
