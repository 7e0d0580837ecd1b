import {describeFailure} from '../server/src/cli/describeFailure';

/** Prints one line and exits if the developer can correct `error`. Rethrows any other error. */
export function exitOnSetupError(error: unknown): never {
  const description = describeFailure(error);
  if (description === null) throw error;
  console.error(`error: ${description}`);
  process.exit(1);
}
