import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';

import type {Catalogue} from '../catalogue/catalogue';
import type {Clock} from '../clock';
import type {Database} from '../database/connection';

/** The routes of one capability, with the dependencies that `buildApp` passes to each. */
export type RoutePlugin = FastifyPluginAsyncZod<{
  database: Database;
  clock: Clock;
  catalogue: Catalogue;
}>;
