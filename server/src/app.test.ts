import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {gunzipSync} from 'node:zlib';

import type {InjectOptions} from 'fastify';
import {afterAll, beforeAll, describe, expect, it, onTestFinished, vi} from 'vitest';

import {buildTestApp, publishKindergartens} from '../../test/support/api';
import {createTestDatabase, type TestDatabase} from '../../test/support/database';
import {buildKindergarten} from '../../test/support/kindergartens';
import {connectDatabase} from './database/connection';
import {readServerSettings} from './settings';

const SEARCH_URL = '/kindergartens?lat=37.5665&lng=126.978';

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
  const kindergartens = Array.from({length: 100}, (_, index) =>
    buildKindergarten({id: `K${index}`}),
  );
  await publishKindergartens(database, kindergartens);
});
afterAll(() => database.drop());

function startApp(environment: NodeJS.ProcessEnv = {}) {
  const app = buildTestApp(database, {settings: readServerSettings(environment)});
  onTestFinished(() => app.close());
  return app;
}

function buildPost(body: string, contentType = 'application/json'): InjectOptions {
  return {method: 'POST', url: '/feedback', headers: {'content-type': contentType}, body};
}

describe('errors', () => {
  it.each<[string, InjectOptions, number, string]>([
    ['an unknown route', {url: '/schools'}, 404, 'route_not_found'],
    ['an unknown method', {method: 'DELETE', url: '/kindergartens/K1'}, 404, 'route_not_found'],
    ['a malformed path', {url: '/kindergartens/%E0'}, 400, 'invalid_request'],
    ['an overlong id', {url: `/kindergartens/${'K'.repeat(101)}`}, 400, 'invalid_request'],
    ['malformed JSON', buildPost('{"text":'), 400, 'invalid_request'],
    ['an empty body', buildPost(''), 400, 'invalid_request'],
    ['another content type', buildPost('<text/>', 'application/xml'), 400, 'invalid_request'],
    ['a body over 16 KiB', buildPost('a'.repeat(16_385)), 413, 'request_too_large'],
  ])('%s gets the error envelope', async (_label, request, expectedStatus, code) => {
    const response = await startApp().inject(request);
    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json()).toEqual({code, message: expect.any(String)});
  });

  it('answers service_unavailable when a query times out', async () => {
    const databaseWithTimeout = connectDatabase(database.url, {queryTimeoutMs: 100});
    onTestFinished(databaseWithTimeout.close);
    const app = startApp();
    app.get('/slow', () => databaseWithTimeout.pool.query('select pg_sleep(30)'));
    expect((await app.inject('/slow')).json().code).toBe('service_unavailable');
  });

  it('names every invalid parameter', async () => {
    const response = await startApp().inject('/kindergartens?lat=north&radiusKm=3');
    expect(response.json().message).toMatch(/^lat: .+; lng: .+; radiusKm: .+$/);
  });
});

describe('the rate limit', () => {
  async function listStatusCodes(requests: InjectOptions[]) {
    const app = startApp({RATE_LIMIT_PER_MINUTE: '1'});
    const statusCodes = [];
    for (const request of requests) statusCodes.push((await app.inject(request)).statusCode);
    return statusCodes;
  }

  function buildForwardedRequests(remoteAddress: string, forwardedAddresses: string[]) {
    return forwardedAddresses.map(address => ({
      url: SEARCH_URL,
      remoteAddress,
      headers: {'x-forwarded-for': address},
    }));
  }

  it('refuses with rate_limited and Retry-After', async () => {
    const app = startApp({RATE_LIMIT_PER_MINUTE: '1'});
    await app.inject(SEARCH_URL);
    const response = await app.inject('/kindergartens/K1');
    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('counts each client behind a private proxy separately', async () => {
    const requests = buildForwardedRequests('10.0.0.2', ['192.0.2.1', '192.0.2.2', '192.0.2.1']);
    expect(await listStatusCodes(requests)).toEqual([200, 200, 429]);
  });

  it('ignores X-Forwarded-For from a public address', async () => {
    const requests = buildForwardedRequests('203.0.113.9', ['192.0.2.1', '192.0.2.2']);
    expect(await listStatusCodes(requests)).toEqual([200, 429]);
  });

  it('ignores the addresses that a client prepends to X-Forwarded-For', async () => {
    const requests = buildForwardedRequests('10.0.0.2', [
      '192.0.2.1, 203.0.113.9',
      '192.0.2.2, 203.0.113.9',
    ]);
    expect(await listStatusCodes(requests)).toEqual([200, 429]);
  });

  it.each(['/health', '/ready'])('exempts %s', async url => {
    expect(await listStatusCodes([{url}, {url}])).toEqual([200, 200]);
  });
});

describe('compression', () => {
  it('sends the same body as gzip to a client that accepts it', async () => {
    const app = startApp();
    const plain = await app.inject(SEARCH_URL);
    const compressed = await app.inject({url: SEARCH_URL, headers: {'accept-encoding': 'gzip'}});
    expect(gunzipSync(compressed.rawPayload).toString()).toBe(plain.body);
  });
});

describe('closing', () => {
  it('answers a request in progress, then ends its keep-alive connection', async () => {
    const app = startApp();
    app.addHook('preHandler', async () => {
      void app.close();
      await vi.waitUntil(() => !app.server.listening);
    });
    const {port} = new URL(await app.listen({host: '127.0.0.1', port: 0}));

    const socket = connect(Number(port), '127.0.0.1');
    socket.write('GET /health HTTP/1.1\r\nhost: localhost\r\n\r\n');

    expect(await text(socket)).toContain('{"status":"ok"}');
  });
});

describe('GET /openapi.json', () => {
  it('lists every route', async () => {
    const {paths} = (await startApp().inject('/openapi.json')).json();
    expect(Object.keys(paths).sort()).toEqual([
      '/data-terms',
      '/feedback',
      '/geocode',
      '/health',
      '/kindergartens',
      '/kindergartens/by-name',
      '/kindergartens/nearest',
      '/kindergartens/{id}',
      '/kindergartens/{id}/reviews',
      '/ready',
    ]);
  });

  it('requires only lat and lng for a search', async () => {
    const {paths} = (await startApp().inject('/openapi.json')).json();
    const parameters: {name: string; required: boolean}[] = paths['/kindergartens'].get.parameters;
    expect(parameters.filter(({required}) => required).map(({name}) => name)).toEqual([
      'lat',
      'lng',
    ]);
  });
});
