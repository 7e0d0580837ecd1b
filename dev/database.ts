import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';

import pg from 'pg';

import {connectDatabase} from '../server/src/database/connection';
import {OperatorError} from '../server/src/operatorError';
import {readDatabaseUrl} from '../server/src/settings';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const SQLSTATE_MISSING_DATABASE = '3D000';
const SQLSTATE_INSUFFICIENT_PRIVILEGE = '42501';

/** Returns DATABASE_URL, or the development database on this machine as the current system user. */
export function getDevelopmentDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return readDatabaseUrl(process.env);

  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/naranhi_dev`;
  // Debian's PostgreSQL requires a password over TCP, but not over its Unix socket.
  const hasLinuxSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return hasLinuxSocket ? `${url}?host=${LINUX_SOCKET_DIRECTORY}` : url;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!hasSqlState(error, SQLSTATE_MISSING_DATABASE)) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Without `locale`, the database has the server's default locale. */
export async function createDatabase(databaseUrl: string, locale?: string): Promise<void> {
  const name = getQuotedDatabaseName(databaseUrl);
  const localeClause = locale ? `locale ${pg.escapeLiteral(locale)}` : '';
  try {
    await runMaintenanceStatement(
      databaseUrl,
      `create database ${name} template template0 encoding 'UTF8' ${localeClause}`,
    );
  } catch (error) {
    if (!hasSqlState(error, SQLSTATE_INSUFFICIENT_PRIVILEGE)) throw error;
    const {user} = new pg.Client(databaseUrl);
    throw new OperatorError(
      `PostgreSQL role "${user}" may not create databases. ` +
        `Run \`ALTER ROLE "${user}" CREATEDB\` as a superuser, or name another role in DATABASE_URL.`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getQuotedDatabaseName(databaseUrl);
  await runMaintenanceStatement(databaseUrl, `drop database ${name} with (force)`);
}

/** Runs a statement such as CREATE DATABASE on the server's maintenance database. */
function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const database = connectDatabase(databaseUrl);
  await database.pool.query(statement).finally(database.close);
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(new pg.Client(databaseUrl).database ?? '');
}

function hasSqlState(error: unknown, sqlState: string): boolean {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}
