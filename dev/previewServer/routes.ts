import path from 'node:path';

import express, {type RequestHandler, Router} from 'express';
import type {FastifyInstance} from 'fastify';

import {createApiStandIn} from './apiStandIn';

const PUBLIC_DIRECTORY = path.resolve(import.meta.dirname, '../preview/public');
const FONT_DIRECTORY = path.resolve(import.meta.dirname, '../../src/assets/fonts');

const delayRequest: RequestHandler = (request, _response, next) => {
  setTimeout(next, Number(request.params.delayMs));
};

/** Everything that the preview's pages request besides their bundles, all on their own origin. */
export function createPreviewRoutes(api: FastifyInstance, dataDescription: string): Router {
  const servers = Router().use('/api', api.routing).use('/stand-in', createApiStandIn());
  return Router()
    .use(servers)
    .use('/delay/:delayMs', delayRequest, servers)
    .use(express.static(PUBLIC_DIRECTORY))
    .use('/fonts', express.static(FONT_DIRECTORY))
    .get('/data-description', (_request, response) => response.type('text').send(dataDescription));
}
