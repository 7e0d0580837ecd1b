import {userInfo} from 'node:os';

import pg from 'pg';

/** Returns DATABASE_URL, or the development database on localhost as the current system user. */
export function getDevelopmentDatabaseUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${username}@localhost:5432/naranhi_dev`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement such as CREATE DATABASE on the server's maintenance database. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
