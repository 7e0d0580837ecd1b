import {omitBy} from 'es-toolkit';
import {z} from 'zod';

import {OperatorError} from './operatorError';

const MAX_PORT = 65_535;
const DATABASE_URL_MESSAGE = 'Expected a URL such as postgres://naranhi@localhost:5432/naranhi';

const integerSchema = z.string().regex(/^\d+$/, 'Expected a whole number').transform(Number);

const proxyAddressSchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

const databaseVariablesSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
});

const serverSettingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: integerSchema.pipe(z.int().max(MAX_PORT)).default(4000),
    // A mobile carrier puts thousands of phones behind one address.
    RATE_LIMIT_PER_MINUTE: integerSchema.pipe(z.int().positive()).default(6000),
    TRUSTED_PROXIES: z
      .string()
      .transform(value => value.split(',').map(address => address.trim()))
      .pipe(z.array(proxyAddressSchema))
      .prefault('loopback,uniquelocal'),
  })
  .transform(variables => ({
    host: variables.HOST,
    port: variables.PORT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES,
  }));

export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function parseEnvironment<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const result = schema.safeParse(omitBy(environment, value => value === ''));
  if (result.success) return result.data;

  const messages = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return `${name} is ${environment[name] ? 'invalid' : 'not set'}. ${message}.`;
  });
  throw new OperatorError(messages.join(' '));
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseVariablesSchema, environment).DATABASE_URL;
}

export function readServerSettings(environment: NodeJS.ProcessEnv): ServerSettings {
  return parseEnvironment(serverSettingsSchema, environment);
}
