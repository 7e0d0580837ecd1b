import {range, uniq} from 'es-toolkit';
import {afterAll, beforeAll, expect, it, onTestFinished} from 'vitest';

import type {SearchResponse} from '@naranhi/core/api/search';

import {publishKindergartens} from '../support/api';
import {createTestDatabase, type TestDatabase} from '../support/database';
import {buildKindergarten} from '../support/kindergartens';
import {type ServerProcess, startServerProcess} from '../support/serverProcess';

const KINDERGARTEN_COUNT = 200;
const CLIENT_COUNT = 16;
const POLL_OPTIONS = {timeout: 30_000};

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

async function startServer() {
  const server = await startServerProcess(database.url);
  onTestFinished(async () => {
    await server.stop();
  });
  return server;
}

function publishTerm(dataTerm: string) {
  const kindergartens = range(KINDERGARTEN_COUNT).map(index =>
    buildKindergarten({id: `K${index}`, dataTerm}),
  );
  return publishKindergartens(database, kindergartens);
}

/** Searches until a response has `finalTerm`, and returns each distinct summary of a response. */
async function searchUntilTerm({baseUrl}: ServerProcess, finalTerm: string) {
  const summaries = new Set<string>();
  let body: SearchResponse;
  do {
    body = await (await fetch(`${baseUrl}/kindergartens?lat=37.5665&lng=126.978`)).json();
    const terms = uniq([body, ...body.kindergartens].map(({dataTerm}) => dataTerm));
    summaries.add(`${body.kindergartens.length} of ${terms.join(' and ')}`);
  } while (body.dataTerm !== finalTerm);
  return [...summaries];
}

it('two processes switch releases without a mixed or partial response', async () => {
  await publishTerm('2026-1');
  const servers = await Promise.all([startServer(), startServer()]);
  const before = await Promise.all(servers.map(server => searchUntilTerm(server, '2026-1')));

  const [during] = await Promise.all([
    Promise.all(servers.map(server => searchUntilTerm(server, '2026-2'))),
    publishTerm('2026-2'),
  ]);

  expect(uniq([...before, ...during].flat())).toEqual(['200 of 2026-1', '200 of 2026-2']);
});

it('SIGTERM under load exits cleanly and stores exactly the acknowledged feedback', async () => {
  const server = await startServer();
  const responses: {text: string; status: number}[] = [];
  let sentCount = 0;

  async function sendUntilRefused() {
    for (;;) {
      const text = (sentCount++).toString(16);
      const response = await fetch(`${server.baseUrl}/feedback`, {
        method: 'POST',
        // A distinct client address for each message avoids the feedback rate limit.
        headers: {'content-type': 'application/json', 'x-forwarded-for': `2001:db8:${text}::1`},
        body: JSON.stringify({text}),
      }).catch(() => null);
      if (!response) return;
      responses.push({text, status: response.status});
    }
  }

  const clients = range(CLIENT_COUNT).map(sendUntilRefused);
  await expect.poll(() => responses.length, POLL_OPTIONS).toBeGreaterThan(100);
  const exitCode = await server.stop();
  await Promise.all(clients);

  const rows = await database.queries.selectFrom('feedback').select('text').execute();
  expect(exitCode).toBe(0);
  expect(uniq(responses.map(({status}) => status))).toEqual([204]);
  expect(rows.map(({text}) => text).sort()).toEqual(responses.map(({text}) => text).sort());
});

it('exits with one line when DATABASE_URL is not set', async () => {
  await expect(startServerProcess('')).rejects.toThrow(
    /code 1: error: DATABASE_URL is not set\..*\n$/,
  );
});
