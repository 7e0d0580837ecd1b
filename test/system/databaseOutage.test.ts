import type {FastifyInstance, InjectOptions} from 'fastify';
import {afterAll, afterEach, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {connectDatabase, type Database} from '../../server/src/database/connection';
import {buildTestApp, publishKindergartens} from '../support/api';
import {createTestDatabase, type TestDatabase} from '../support/database';
import {type DatabaseProxy, startDatabaseProxy} from '../support/databaseProxy';
import {buildKindergarten} from '../support/kindergartens';

const IN_MEMORY_URLS = [
  '/kindergartens?lat=37.5665&lng=126.978',
  '/kindergartens/nearest?lat=35&lng=127',
  '/kindergartens/by-name?q=하늘빛',
  '/kindergartens/K1',
];

const DATABASE_REQUESTS: InjectOptions[] = [
  {url: '/ready'},
  {url: '/geocode?q=세종대로'},
  {url: '/kindergartens/K1/reviews'},
  {url: '/feedback', method: 'POST', body: {text: '좋아요'}},
];

let database: TestDatabase;
let proxy: DatabaseProxy;
let proxiedDatabase: Database;
let app: FastifyInstance;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

beforeEach(async () => {
  await publishKindergartens(database, [buildKindergarten({id: 'K1'})]);
  proxy = await startDatabaseProxy(database.url);
  proxiedDatabase = connectDatabase(proxy.url);
  app = buildTestApp(proxiedDatabase);
  await app.ready();
  proxy.interrupt();
});

afterEach(async () => {
  await app.close();
  await proxiedDatabase.close();
  proxy.close();
});

describe('while PostgreSQL is unreachable', () => {
  it.each(IN_MEMORY_URLS)('%s still answers after a failed refresh', async url => {
    await expect(app.catalogue.refresh()).rejects.toThrow();
    expect((await app.inject(url)).body).toContain('"id":"K1"');
  });

  it.each(DATABASE_REQUESTS)('$url answers service_unavailable', async request => {
    const response = await app.inject(request);
    expect([response.statusCode, response.json().code]).toEqual([503, 'service_unavailable']);
  });

  it('/health succeeds', async () => {
    expect((await app.inject('/health')).statusCode).toBe(200);
  });
});

describe('when PostgreSQL returns', () => {
  beforeEach(async () => {
    await expect(app.catalogue.refresh()).rejects.toThrow();
    proxy.restore();
  });

  it.each(DATABASE_REQUESTS)('$url succeeds at once', async request => {
    expect((await app.inject(request)).statusCode).toBeLessThan(300);
  });

  it('polling resumes and loads a new release', async () => {
    await publishKindergartens(database, [buildKindergarten({id: 'K2'})]);
    await expect
      .poll(async () => (await app.inject('/kindergartens/K2')).statusCode, {timeout: 20_000})
      .toBe(200);
  });
});
