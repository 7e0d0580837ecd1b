import type {FastifyInstance} from 'fastify';
import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';

import {createPreviewRoutes} from './routes';
import {createWebpackConfig} from './webpackConfig';

/** Rebuilds on each change. Resolves after the first build. */
export async function startDevelopmentServer(
  api: FastifyInstance,
  port: number,
  dataDescription: string,
): Promise<WebpackDevServer> {
  const compiler = webpack(createWebpackConfig('development'));
  const firstBuild = new Promise(resolve => compiler.hooks.done.tap('first-build', resolve));
  // Only the frame reloads itself, so that a rebuild never interrupts a script on /app.html.
  const reloadClient = 'webpack-dev-server/client/index.js?live-reload=true&logging=error';
  new webpack.EntryPlugin(compiler.context, reloadClient, {name: 'frame'}).apply(compiler);

  const server = new WebpackDevServer(
    {
      host: '127.0.0.1',
      port,
      hot: false,
      client: false,
      static: false,
      setupExitSignals: false,
      setupMiddlewares: middlewares => [createPreviewRoutes(api, dataDescription), ...middlewares],
    },
    compiler,
  );
  await server.start();
  await firstBuild;
  return server;
}
