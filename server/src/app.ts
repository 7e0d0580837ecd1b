import compress, {type FastifyCompressOptions} from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import {fastify, type FastifyInstance} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';

import {type Catalogue, createCatalogue} from './catalogue/catalogue';
import {catalogueRoutes} from './catalogue/routes';
import type {Clock} from './clock';
import type {Database} from './database/connection';
import {feedbackRoutes} from './feedback/routes';
import {geocodeRoutes} from './geocoding/routes';
import {handleError, handleUnknownRoute} from './http/errorHandler';
import {setDefaultHeaders} from './http/headers';
import {healthRoutes} from './http/healthRoutes';
import {getLoggingOptions} from './http/logging';
import {registerOpenApi} from './http/openApi';
import type {Logger} from './logger';
import {reviewRoutes} from './reviews/routes';
import type {ServerSettings} from './settings';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 10_000;
/** Includes the first load of the catalogue. */
const STARTUP_TIMEOUT_MS = 60_000;

const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['gzip'],
  globalDecompression: false,
  // Compared with the default level, a search response is a fifth larger for a third of the CPU time.
  zlibOptions: {level: 2},
  // Below this size, setting up a stream costs a large share of the compression itself.
  syncThreshold: 512 * 1024,
};

declare module 'fastify' {
  interface FastifyInstance {
    catalogue: Catalogue;
  }
}

export interface AppOptions {
  database: Database;
  clock: Clock;
  logger: Logger;
  settings: ServerSettings;
}

/** Builds the API on a migrated database. The caller listens, and closes the database last. */
export function buildApp({database, clock, logger, settings}: AppOptions): FastifyInstance {
  const app = fastify({
    ...getLoggingOptions(logger),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    pluginTimeout: STARTUP_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    frameworkErrors: handleError,
    // A request that arrives on an open connection during shutdown is still answered.
    return503OnClosing: false,
  });

  // Closing skips busy connections, which would then stay open for the whole keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  const catalogue = createCatalogue(database, logger);
  app.decorate('catalogue', catalogue);
  app.addHook('onReady', catalogue.startPolling);
  app.addHook('onClose', catalogue.stopPolling);

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onRequest', (_request, reply, done) => {
    setDefaultHeaders(reply);
    done();
  });
  app.register(rateLimit, {max: settings.rateLimitPerMinute, timeWindow: '1 minute'});
  app.register(compress, COMPRESSION_OPTIONS);
  registerOpenApi(app);

  const routeOptions = {database, clock, catalogue};
  app.register(healthRoutes, routeOptions);
  app.register(catalogueRoutes, routeOptions);
  app.register(reviewRoutes, routeOptions);
  app.register(geocodeRoutes, routeOptions);
  app.register(feedbackRoutes, routeOptions);
  return app;
}
