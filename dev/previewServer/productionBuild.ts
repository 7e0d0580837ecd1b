import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {promisify} from 'node:util';

import express from 'express';
import type {FastifyInstance} from 'fastify';
import webpack from 'webpack';

import {createPreviewRoutes} from './routes';
import {createWebpackConfig} from './webpackConfig';

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  const compiler = webpack(createWebpackConfig('production', outputDirectory));
  const stats = await promisify(compiler.run.bind(compiler))();
  if (stats?.hasErrors()) throw new Error(stats.toString('errors-only'));
}

/** Serves the output of `buildPreview` together with `api` on an ephemeral loopback port. */
export async function serveBuiltPreview(
  buildDirectory: string,
  api: FastifyInstance,
): Promise<PreviewServer> {
  await api.ready();
  const server = express()
    .use(createPreviewRoutes(api, 'Test data'), express.static(buildDirectory))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
