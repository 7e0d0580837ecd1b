import {PassThrough} from 'node:stream';
import {text} from 'node:stream/consumers';

import {type ProgramOptions, runProgram} from '../../server/src/cli/program';
import {systemClock} from '../../server/src/clock';

export interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** Runs `npm run data -- ...args` in this process and captures its output. */
export async function runDataCommand(
  args: string[],
  options: Partial<ProgramOptions> = {},
): Promise<CommandResult> {
  const stdout = new PassThrough();
  const stderr = new PassThrough();
  const exitCode = await runProgram(args, {
    environment: {},
    clock: systemClock,
    createSource: () => {
      throw new Error('refresh requires options.createSource.');
    },
    ...options,
    stdout,
    stderr,
  });
  return {exitCode, stdout: await text(stdout.end()), stderr: await text(stderr.end())};
}
