import type {FastifyReply} from 'fastify';
import {z} from 'zod';

import {kindergartenDetailSchema, termRangeSchema} from '@naranhi/core/api/kindergarten';
import {
  nearestParametersSchema,
  nearestResponseSchema,
  searchParametersSchema,
  searchResponseSchema,
} from '@naranhi/core/api/search';
import {nameSearchResponseSchema, textQueryParametersSchema} from '@naranhi/core/api/suggestions';
import {searchWithAutoWiden} from '@naranhi/core/rules/autoWiden';

import type {RoutePlugin} from '../http/routePlugin';
import {findNearest, findWithinRadius} from './locationSearch';
import {findByName} from './nameSearch';
import {serializeSearchResponse} from './searchResponse';

export const catalogueRoutes: RoutePlugin = async (app, {catalogue}) => {
  app.get(
    '/kindergartens',
    {
      schema: {
        summary: 'Search within a radius, widening it while nothing matches',
        querystring: searchParametersSchema,
        response: {200: searchResponseSchema},
      },
    },
    ({query}, reply) => {
      const {locationIndex, termRange} = catalogue.getSnapshot();
      const {results, effectiveRadiusKm} = searchWithAutoWiden(query.radiusKm, radiusKm =>
        findWithinRadius(locationIndex, query, radiusKm),
      );
      const envelope = {effectiveRadiusKm, dataTerm: termRange.newest};
      sendJson(reply, serializeSearchResponse(results, query.age, envelope));
    },
  );

  app.get(
    '/kindergartens/nearest',
    {
      schema: {
        summary: 'Find the three nearest matches at any distance',
        querystring: nearestParametersSchema,
        response: {200: nearestResponseSchema},
      },
    },
    ({query}, reply) => {
      const matches = findNearest(catalogue.getSnapshot().locationIndex, query);
      sendJson(reply, serializeSearchResponse(matches, query.age));
    },
  );

  app.get(
    '/kindergartens/by-name',
    {
      schema: {
        summary: 'Find kindergartens by name, optionally with a district',
        querystring: textQueryParametersSchema,
        response: {200: nameSearchResponseSchema},
      },
    },
    ({query}) => ({kindergartens: findByName(catalogue.getSnapshot().nameIndex, query.q)}),
  );

  app.get(
    '/kindergartens/:id',
    {
      schema: {
        summary: 'Get one kindergarten',
        params: z.object({id: z.string()}),
        response: {200: kindergartenDetailSchema},
      },
    },
    ({params}) => catalogue.getKindergarten(params.id),
  );

  app.get(
    '/data-terms',
    {schema: {summary: 'Get the oldest and newest term loaded', response: {200: termRangeSchema}}},
    () => catalogue.getSnapshot().termRange,
  );
};

/** Fastify sends a Buffer as it is, so the response schema only documents the body. */
function sendJson(reply: FastifyReply, json: Buffer): void {
  reply.type('application/json; charset=utf-8').send(json);
}
