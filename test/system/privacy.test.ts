import {connect} from 'node:net';
import {text} from 'node:stream/consumers';

import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createLogger} from '../../server/src/logger';
import {readServerSettings} from '../../server/src/settings';
import {buildTestApp, publishKindergartens} from '../support/api';
import {createTestDatabase, type TestDatabase} from '../support/database';
import {buildKindergarten} from '../support/kindergartens';

const LAT = '37.5665917';
const LNG = '126.9780913';
const ADDRESS = '표식로 917';
const CLIENT_IP = '203.0.113.77';
const MARKERS = [LAT, LNG, '표식로', encodeURIComponent('표식로'), CLIENT_IP];
const QUERY = `lat=${LAT}&lng=${LNG}&q=${encodeURIComponent(ADDRESS)}`;

const FAULT_HEADER = 'x-fail-query';

/** The path, the expected status code and an optional extra header. */
type RequestCase = [path: string, statusCode: number, header?: string];

/** These count towards the rate limit, and together they exhaust it. */
const COUNTED_CASES: RequestCase[] = [
  [`/kindergartens?${QUERY}`, 200],
  [`/kindergartens/nearest?${QUERY}`, 200],
  [`/kindergartens/by-name?${QUERY}`, 200],
  [`/geocode?${QUERY}`, 200],
  [`/kindergartens?${QUERY}&radiusKm=${LAT}&types=${LNG}`, 400],
  [`/geocode?${QUERY}${'0'.repeat(100)}`, 400],
  [`/kindergartens/${LAT}?${QUERY}`, 404],
  [`/kindergartens?${QUERY}`, 500, `${FAULT_HEADER}: true`],
  [`/geocode?${QUERY}`, 500, `${FAULT_HEADER}: true`],
];

const ROUTED_CASES: RequestCase[] = [
  ...COUNTED_CASES,
  [`/kindergartens?${QUERY}`, 429],
  [`/geocode?${QUERY}`, 429],
  [`/unknown/${LAT}?${QUERY}`, 404],
  [`/kindergartens/%E0${LAT}?${QUERY}`, 400],
];

/** Node's HTTP parser rejects these before they reach the router. */
const PARSER_CASES: RequestCase[] = [
  [`/kindergartens?${QUERY}`, 400, 'malformed header'],
  [`/kindergartens?${QUERY}`, 431, `x-padding: ${'0'.repeat(17_000)}`],
];

const ALL_CASES = [...ROUTED_CASES, ...PARSER_CASES];

let database: TestDatabase;
const logLines: string[] = [];
const responses: string[] = [];

beforeAll(async () => {
  database = await createTestDatabase();
  await publishKindergartens(database, [buildKindergarten()]);
  const app = buildTestApp(database, {
    logger: createLogger('trace', {write: line => logLines.push(line)}),
    settings: readServerSettings({RATE_LIMIT_PER_MINUTE: String(COUNTED_CASES.length)}),
  });
  // PostgreSQL quotes the invalid value, here the whole URL, in its error message.
  app.addHook('preHandler', async ({headers, url}) => {
    if (headers[FAULT_HEADER]) await database.pool.query('select $1::integer', [url]);
  });

  const {port} = new URL(await app.listen({host: '127.0.0.1', port: 0}));
  for (const requestCase of ALL_CASES)
    responses.push(await sendRawRequest(Number(port), requestCase));
  await app.close();
});
afterAll(() => database.drop());

function sendRawRequest(port: number, [path, , header = 'accept: */*']: RequestCase) {
  const lines = [
    `GET ${path} HTTP/1.1`,
    'host: localhost',
    'connection: close',
    `x-forwarded-for: ${CLIENT_IP}`,
    header,
  ];
  const socket = connect(port, '127.0.0.1');
  socket.write(`${lines.join('\r\n')}\r\n\r\n`);
  return text(socket);
}

function findMarkers(content: string) {
  // A logged Buffer appears as a list of byte values.
  return MARKERS.filter(
    marker => content.includes(marker) || content.includes(Buffer.from(marker).join(',')),
  );
}

describe('requests with marked coordinates, address and client IP', () => {
  it('cover success and each kind of failure', () => {
    const statusCodes = responses.map(response => Number(response.split(' ')[1]));
    expect(statusCodes).toEqual(ALL_CASES.map(([, statusCode]) => statusCode));
  });

  it('leave no marker in the log at its most verbose level', () => {
    expect(findMarkers(logLines.join(''))).toEqual([]);
  });

  it('still log the route and the error code of a failure', () => {
    expect(logLines.map(line => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        req: {method: 'GET', route: '/geocode'},
        err: {type: 'DatabaseError', code: '22P02', stack: expect.stringContaining(' at ')},
      }),
    );
  });

  it('leave no marker in a response', () => {
    expect(findMarkers(responses.join(''))).toEqual([]);
  });

  it('leave no marker in a table', async () => {
    const {rows} = await database.pool.query(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    const tables = await Promise.all(
      rows.map(({tablename}) => database.pool.query(`select * from "${tablename}"`)),
    );
    const content = JSON.stringify(tables.map(table => table.rows));
    expect(content).toContain('하늘빛유치원');
    expect(findMarkers(content)).toEqual([]);
  });

  it('forbid caching of every routed response', () => {
    for (const response of responses.slice(0, ROUTED_CASES.length)) {
      expect(response).toContain('cache-control: no-store');
    }
  });
});
