import {OperatorError} from '../operatorError';

const UNREACHABLE = 'PostgreSQL is not reachable. Start it, or correct DATABASE_URL.';
const DISCONNECTED = 'The connection to PostgreSQL was lost. Run the command again.';
const BAD_PASSWORD =
  'PostgreSQL needs a valid password. Set DATABASE_URL=postgres://USER:PASSWORD@HOST/DATABASE.';

const FILE_PROBLEM_BY_CODE: Record<string, string> = {
  ENOENT: 'does not exist',
  ENOTDIR: 'does not exist',
  EACCES: 'is not readable by this user',
};

const CONNECTION_PROBLEM_BY_CODE: Record<string, string> = {
  ECONNREFUSED: UNREACHABLE,
  ENOTFOUND: UNREACHABLE,
  EAI_AGAIN: UNREACHABLE,
  EHOSTUNREACH: UNREACHABLE,
  ETIMEDOUT: UNREACHABLE,
  ECONNRESET: DISCONNECTED,
  '57P01': DISCONNECTED,
  '28P01': BAD_PASSWORD,
};

/** pg raises these without a code. */
const CONNECTION_PROBLEM_BY_MESSAGE: [RegExp, string][] = [
  [/^SASL: .*password/, BAD_PASSWORD],
  [/^Connection terminated due to connection timeout/, UNREACHABLE],
  [/^Connection terminated|^Client has encountered a connection error/, DISCONNECTED],
];

const REMEDY_BY_SQLSTATE: Record<string, string> = {
  '28000': 'Create the role with `createuser --createdb NAME`, or name another in DATABASE_URL.',
  '3D000': 'Create it with `createdb NAME`, or name another in DATABASE_URL.',
  '42501': 'Set DATABASE_URL to a database that the role owns.',
  '57P03': 'Run the command again when it accepts connections.',
};

/** Returns one line for a failure that the operator can correct, or null for a defect. */
export function describeFailure(error: unknown): string | null {
  if (error instanceof OperatorError) return error.message;
  if (!(error instanceof Error)) return null;

  const {code = '', path, syscall, message}: NodeJS.ErrnoException = error;
  if (path && code in FILE_PROBLEM_BY_CODE) return `${path} ${FILE_PROBLEM_BY_CODE[code]}.`;
  if (code in REMEDY_BY_SQLSTATE) return `PostgreSQL: ${message}. ${REMEDY_BY_SQLSTATE[code]}`;
  if (syscall === 'connect') return UNREACHABLE;
  return (
    CONNECTION_PROBLEM_BY_CODE[code] ??
    CONNECTION_PROBLEM_BY_MESSAGE.find(([pattern]) => pattern.test(message))?.[1] ??
    null
  );
}
