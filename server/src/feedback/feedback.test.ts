import type {FastifyInstance} from 'fastify';
import {afterAll, afterEach, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {MAX_FEEDBACK_LENGTH} from '@naranhi/core/api/feedback';

import {buildTestApp, TEST_TIME} from '../../../test/support/api';
import {runDataCommand} from '../../../test/support/commands';
import {createTestDatabase, type TestDatabase} from '../../../test/support/database';

let database: TestDatabase;
let app: FastifyInstance;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

beforeEach(async () => {
  await database.queries.deleteFrom('feedback').execute();
  app = buildTestApp(database);
});
afterEach(() => app.close());

function sendFeedback(text: unknown) {
  return app.inject({method: 'POST', url: '/feedback', body: {text}});
}

function listRows() {
  return database.queries.selectFrom('feedback').selectAll().execute();
}

describe('POST /feedback', () => {
  it('stores only the text and the time', async () => {
    const response = await sendFeedback(' 지도가 편해요 ');
    expect(response.statusCode).toBe(204);
    expect(await listRows()).toEqual([
      {id: expect.any(Number), text: '지도가 편해요', createdAt: TEST_TIME},
    ]);
  });

  it('accepts the maximum length', async () => {
    expect((await sendFeedback('가'.repeat(MAX_FEEDBACK_LENGTH))).statusCode).toBe(204);
  });

  it.each([
    ['blank', ' \n'],
    ['too long', '가'.repeat(MAX_FEEDBACK_LENGTH + 1)],
    ['not a string', 5],
  ])('rejects text that is %s', async (_label, text) => {
    const response = await sendFeedback(text);
    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: expect.stringMatching(/^text: /),
    });
  });

  it('replaces NUL and lone surrogates and keeps the rest', async () => {
    await sendFeedback('a\0b\ud83d 👍');
    expect(await listRows()).toMatchObject([{text: 'a\uFFFDb\uFFFD 👍'}]);
  });

  it('refuses the 21st message from one address', async () => {
    for (let index = 0; index < 20; index++) await sendFeedback(`message ${index}`);
    expect((await sendFeedback('one more')).json().code).toBe('rate_limited');
    expect(await listRows()).toHaveLength(20);
  });
});

describe('the feedback command', () => {
  function runCommand(...args: string[]) {
    return runDataCommand(['feedback', ...args], {environment: {DATABASE_URL: database.url}});
  }

  it('lists the newest messages up to --limit', async () => {
    await sendFeedback('older');
    await sendFeedback('첫째 줄\n둘째 줄');
    expect((await runCommand('--limit', '1')).stdout).toBe(
      '2026-06-01T00:00:00.000Z\n  첫째 줄\n  둘째 줄\nShowing 1 of 2 messages.\n',
    );
  });

  it('escapes terminal control characters', async () => {
    await sendFeedback('a\u001b[2Jb\rc');
    expect((await runCommand()).stdout).toContain('a\\u001b[2Jb\\u000dc');
  });

  it('rejects a --limit that is not a positive integer', async () => {
    expect(await runCommand('--limit', '0')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Expected a positive integer'),
    });
  });
});
