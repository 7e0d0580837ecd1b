import {expect, it} from 'vitest';

import {createLogger} from './logger';

it('logs only the type, code, message and stack of an error', () => {
  const lines: string[] = [];
  const error = Object.assign(new Error('Request failed'), {
    code: 'ERR_BAD_REQUEST',
    config: {headers: {authorization: 'secret'}},
  });

  createLogger('info', {write: line => lines.push(line)}).error({err: error});

  expect(JSON.parse(lines[0]!).err).toEqual({
    type: 'Error',
    code: 'ERR_BAD_REQUEST',
    message: 'Request failed',
    stack: error.stack,
  });
});
