import fc from 'fast-check';
import type {FastifyInstance, InjectOptions} from 'fastify';
import {afterAll, beforeAll, expect, it} from 'vitest';

import {errorResponseSchema} from '@naranhi/core/api/error';
import {searchParametersSchema} from '@naranhi/core/api/search';

import {buildTestApp, publishKindergartens} from '../../../test/support/api';
import {PROPERTY_OPTIONS} from '../../../test/support/arbitraries';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';
import {buildKindergarten} from '../../../test/support/kindergartens';

const EDGE_TOKENS = [
  '',
  ' ',
  '\0',
  '%',
  '_',
  '\\',
  "'",
  '-',
  ',',
  '(',
  '0',
  '90',
  '-180',
  '1e999',
  'NaN',
  '99999999999',
  'true',
  '__proto__',
  'constructor',
  '서울',
  '중구',
  '세종대로',
  '역삼동',
  '산',
  'ㄱ',
  '１２',
  '😀',
];
const MALFORMED_ESCAPES = ['%', '%E0%A4', '%ED%A0%80', '%FF'];

const encodedText = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .string({unit: fc.constantFrom(...EDGE_TOKENS), maxLength: 5})
      .map(encodeURIComponent),
  },
  fc.string({unit: 'binary', size: 'medium'}).map(encodeURIComponent),
  fc.double().map(encodeURIComponent),
  fc.constantFrom(...MALFORMED_ESCAPES),
);

const searchParameterName = fc.constantFrom(...Object.keys(searchParametersSchema.shape));

let database: TestDatabase;
let app: FastifyInstance;

beforeAll(async () => {
  database = await createTestDatabase();
  await publishKindergartens(database, [buildKindergarten()]);
  app = buildTestApp(database);
});

afterAll(async () => {
  await app.close();
  await database.drop();
});

function buildSearchQuery(name: string, encodedValue: string) {
  const parameters = {lat: '37.5', lng: '127', [name]: encodedValue};
  return Object.entries(parameters)
    .map(entry => entry.join('='))
    .join('&');
}

async function expectSuccessOrNamedError(request: InjectOptions, parameterName: string) {
  const response = await app.inject(request);
  if (response.statusCode < 300) return;
  expect(response.json()).toEqual({
    code: 'invalid_request',
    message: expect.stringMatching(`^${parameterName}: `),
  });
}

it.each(['/kindergartens', '/kindergartens/nearest'])('%s accepts or names each parameter', path =>
  fc.assert(
    fc.asyncProperty(searchParameterName, encodedText, (name, value) =>
      expectSuccessOrNamedError({url: `${path}?${buildSearchQuery(name, value)}`}, name),
    ),
    PROPERTY_OPTIONS,
  ),
);

it.each(['/kindergartens/by-name', '/geocode'])('%s accepts or names q', path =>
  fc.assert(
    fc.asyncProperty(encodedText, value =>
      expectSuccessOrNamedError({url: `${path}?q=${value}`}, 'q'),
    ),
    PROPERTY_OPTIONS,
  ),
);

it.each(['/kindergartens?lat=37&lng=127&lat=38', '/geocode?q=a&q=b'])(
  '%s rejects the repeated parameter',
  async url => {
    expect((await app.inject(url)).statusCode).toBe(400);
  },
);

it.each(['', '/reviews'])('/kindergartens/:id%s answers 400 or 404 for an arbitrary id', suffix =>
  fc.assert(
    fc.asyncProperty(encodedText, async id => {
      const response = await app.inject(`/kindergartens/${id}${suffix}`);
      expect([400, 404]).toContain(response.statusCode);
      expect(errorResponseSchema.parse(response.json())).toEqual(response.json());
    }),
    PROPERTY_OPTIONS,
  ),
);

it('/feedback accepts or names text', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.jsonValue(), fc.string({unit: 'binary'})),
      fc.noBias(fc.ipV4()),
      (text, remoteAddress) =>
        expectSuccessOrNamedError(
          {method: 'POST', url: '/feedback', body: {text}, remoteAddress},
          'text',
        ),
    ),
    PROPERTY_OPTIONS,
  ));

it('/feedback answers 400 for arbitrary bytes', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array(), fc.noBias(fc.ipV4()), async (bytes, remoteAddress) => {
      const response = await app.inject({
        method: 'POST',
        url: '/feedback',
        headers: {'content-type': 'application/json'},
        body: Buffer.from(bytes),
        remoteAddress,
      });
      expect(response.statusCode).toBe(400);
    }),
    PROPERTY_OPTIONS,
  ));

it.each(['x-forwarded-for', 'accept-encoding'])('a search tolerates an arbitrary %s header', name =>
  fc.assert(
    fc.asyncProperty(fc.string(), async value => {
      const response = await app.inject({
        url: '/kindergartens?lat=37&lng=127',
        headers: {[name]: value},
      });
      expect(response.statusCode).toBe(200);
    }),
    PROPERTY_OPTIONS,
  ),
);
