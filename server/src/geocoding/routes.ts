import {geocodeResponseSchema, textQueryParametersSchema} from '@naranhi/core/api/suggestions';

import type {RoutePlugin} from '../http/routePlugin';
import {findSuggestions} from './search/findSuggestions';

export const geocodeRoutes: RoutePlugin = async (app, {database}) => {
  app.get(
    '/geocode',
    {
      schema: {
        summary: 'Suggest addresses and places for typed text',
        querystring: textQueryParametersSchema,
        response: {200: geocodeResponseSchema},
      },
    },
    async request => ({suggestions: await findSuggestions(database, request.query.q)}),
  );
};
