import {isConnectionError} from '../database/errors';
import {OperatorError} from '../operatorError';
import {writeLine} from './terminal';

const FILE_PROBLEM_BY_CODE: Record<string, string> = {
  ENOENT: 'does not exist',
  ENOTDIR: 'does not exist',
  EACCES: 'is not readable by this user',
};

const REMEDY_BY_SQLSTATE: Record<string, string> = {
  '25006': 'Set DATABASE_URL to another database.',
  '28000':
    'Create the role with `createuser --createdb NAME` (on Linux, after `sudo -u postgres`), or name another in DATABASE_URL.',
  '3D000': 'Create it with `createdb NAME`, or name another in DATABASE_URL.',
  '42501': 'Set DATABASE_URL to a database that the role owns.',
};

/** Returns one line for a failure that the operator can correct, or null for a defect. */
export function describeFailure(error: unknown): string | null {
  if (error instanceof OperatorError) return error.message;
  if (!(error instanceof Error)) return null;

  const {code = '', path, syscall, message}: NodeJS.ErrnoException = error;
  if (path && code in FILE_PROBLEM_BY_CODE) return `${path} ${FILE_PROBLEM_BY_CODE[code]}.`;
  if (code in REMEDY_BY_SQLSTATE) return `PostgreSQL: ${message}. ${REMEDY_BY_SQLSTATE[code]}`;
  if (code === '28P01' || /^SASL: .*password/.test(message)) {
    return 'PostgreSQL needs a valid password. Set DATABASE_URL=postgres://USER:PASSWORD@HOST/DATABASE.';
  }
  if (syscall === 'connect' || isConnectionError(error)) {
    return 'PostgreSQL is not reachable. Start it, or correct DATABASE_URL.';
  }
  return null;
}

/** For entry points: prints the description and exits with code 1. Rethrows a defect. */
export function exitWithFailure(error: unknown): never {
  const description = describeFailure(error);
  if (description === null) throw error;
  writeLine(process.stderr, `error: ${description}`);
  process.exit(1);
}
