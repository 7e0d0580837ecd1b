import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';

import type {Tables} from './tables';

const CONNECTION_TIMEOUT_MS = 5000;
const CONNECTION_LIFETIME_SECONDS = 60;

/** The query builder, or one of its transactions. */
export type Queries = Kysely<Tables>;

export interface Database {
  queries: Queries;
  /** For named prepared statements and pg-boss. */
  pool: pg.Pool;
  close: () => Promise<void>;
}

export function connectDatabase(
  databaseUrl: string,
  {queryTimeoutMs}: {queryTimeoutMs?: number} = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // Retires a connection whose peer disappeared without closing it, as in a failover.
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
  });
  // An unhandled 'error' event ends the process. The pool replaces a lost connection, and the
  // query that was using it rejects, so these events need no further handling.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  const queries = new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  return {queries, pool, close: () => pool.end()};
}
