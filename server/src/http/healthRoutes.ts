import {z} from 'zod';

import type {RoutePlugin} from './routePlugin';

export const healthRoutes: RoutePlugin = async (app, {catalogue}) => {
  app.get(
    '/health',
    {
      config: {rateLimit: false},
      schema: {
        summary: 'Liveness: the process answers requests',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => ({status: 'ok' as const}),
  );

  app.get(
    '/ready',
    {
      config: {rateLimit: false},
      schema: {
        summary: 'Readiness: the database is reachable and its active release is being served',
        response: {200: z.object({status: z.literal('ready'), releaseId: z.int()})},
      },
    },
    async () => {
      await catalogue.refresh();
      return {status: 'ready' as const, releaseId: catalogue.getSnapshot().releaseId};
    },
  );
};
