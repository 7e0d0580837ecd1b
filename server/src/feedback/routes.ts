import {z} from 'zod';

import {feedbackRequestSchema} from '@naranhi/core/api/feedback';

import type {RoutePlugin} from '../http/routePlugin';

const FEEDBACK_RATE_LIMIT = {max: 20, timeWindow: '10 minutes'};

export const feedbackRoutes: RoutePlugin = async (app, {database, clock}) => {
  app.post(
    '/feedback',
    {
      config: {rateLimit: FEEDBACK_RATE_LIMIT},
      schema: {
        summary: 'Send anonymous feedback',
        body: feedbackRequestSchema,
        response: {204: z.undefined().describe('The text and the time are stored')},
      },
    },
    async (request, reply) => {
      // PostgreSQL cannot store NUL. UTF-8 encoding replaces a lone surrogate in the same way.
      const text = request.body.text.replaceAll('\0', '\uFFFD');
      await database.queries.insertInto('feedback').values({text, createdAt: clock()}).execute();
      return reply.status(204).send();
    },
  );
};
