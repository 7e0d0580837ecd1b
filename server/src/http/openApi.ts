import swagger from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

import {errorResponseSchema} from '@naranhi/core/api/error';

import serverPackage from '../../package.json' with {type: 'json'};

/** Serves `GET /openapi.json`, which describes the routes that are registered after this call. */
export function registerOpenApi(app: FastifyInstance): void {
  app.register(swagger, {
    openapi: {openapi: '3.1.0', info: {title: 'Naranhi API', version: serverPackage.version}},
    transform: route => {
      const response = {...(route.schema?.response ?? {}), default: errorResponseSchema};
      return jsonSchemaTransform({...route, schema: {...route.schema, response}});
    },
  });
  app.register(async scope => {
    scope.get('/openapi.json', {schema: {hide: true}}, () => scope.swagger());
  });
}
