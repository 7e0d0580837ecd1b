import type {FastifyInstance} from 'fastify';
import {afterAll, afterEach, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {buildTestApp, publishKindergartens} from '../../../test/support/api';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {buildKindergarten} from '../../../test/support/kindergartens';

let database: TestDatabase;
let app: FastifyInstance;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

beforeEach(async () => {
  await database.queries.deleteFrom('release').execute();
  app = buildTestApp(database);
  await app.ready();
});
afterEach(() => app.close());

async function activateRelease(id: string) {
  await publishKindergartens(database, [buildKindergarten({id})]);
  await app.catalogue.refresh();
}

function listServedIds() {
  return [...app.catalogue.getSnapshot().detailsById.keys()];
}

describe('before the first import', () => {
  it.each(['/kindergartens?lat=37&lng=127', '/kindergartens/K1', '/data-terms', '/ready'])(
    '%s answers service_unavailable',
    async url => {
      const response = await app.inject(url);
      expect([response.statusCode, response.json().code]).toEqual([503, 'service_unavailable']);
    },
  );

  it('/health succeeds', async () => {
    expect((await app.inject('/health')).json()).toEqual({status: 'ok'});
  });
});

describe('refresh', () => {
  it('replaces the whole snapshot', async () => {
    await activateRelease('K1');
    await activateRelease('K2');
    expect(listServedIds()).toEqual(['K2']);
  });

  it('follows a rollback to a lower release id', async () => {
    await activateRelease('K1');
    await activateRelease('K2');
    const {releaseId} = app.catalogue.getSnapshot();
    await database.queries.deleteFrom('release').where('id', '=', releaseId).execute();
    await app.catalogue.refresh();
    expect(listServedIds()).toEqual(['K1']);
  });

  it('does not reload an unchanged release', async () => {
    await activateRelease('K1');
    const snapshot = app.catalogue.getSnapshot();
    await app.catalogue.refresh();
    expect(app.catalogue.getSnapshot()).toBe(snapshot);
  });

  it('has completed when /ready succeeds', async () => {
    await publishKindergartens(database, [buildKindergarten({id: 'K1'})]);
    expect((await app.inject('/ready')).statusCode).toBe(200);
    expect(listServedIds()).toEqual(['K1']);
  });
});
