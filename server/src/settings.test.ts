import {describe, expect, it} from 'vitest';

import {readDatabaseUrl, readServerSettings} from './settings';

describe('readServerSettings', () => {
  it('applies the defaults to unset and empty variables', () => {
    expect(readServerSettings({PORT: ''})).toEqual({
      host: '127.0.0.1',
      port: 4000,
      rateLimitPerMinute: 6000,
      trustedProxies: ['loopback', 'uniquelocal'],
    });
  });

  it('reads each variable', () => {
    const environment = {
      HOST: '::',
      PORT: '8000',
      RATE_LIMIT_PER_MINUTE: '60',
      TRUSTED_PROXIES: '192.0.2.0/24, loopback',
    };
    expect(readServerSettings(environment)).toEqual({
      host: '::',
      port: 8000,
      rateLimitPerMinute: 60,
      trustedProxies: ['192.0.2.0/24', 'loopback'],
    });
  });

  it.each([
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['TRUSTED_PROXIES', 'true'],
  ])('rejects %s=%s by name', (name, value) => {
    expect(() => readServerSettings({[name]: value})).toThrow(`${name} is invalid.`);
  });
});

describe('readDatabaseUrl', () => {
  it('has no default', () => {
    expect(() => readDatabaseUrl({})).toThrow('DATABASE_URL is not set.');
  });

  it('does not quote an invalid URL, which can hold a password', () => {
    expect(() => readDatabaseUrl({DATABASE_URL: 'mysql://user:secret@host'})).toThrow(
      /^DATABASE_URL is invalid\.(?!.*secret)/,
    );
  });
});
