import {systemClock} from '../clock';
import {createMinistrySource, readMinistrySettings} from '../ministry/createSource';
import {runProgram} from './program';

// A reader such as `head` may close the pipe before the report ends.
process.stdout.on('error', error => {
  if (error.code !== 'EPIPE') throw error;
});

process.exitCode = await runProgram(process.argv.slice(2), {
  environment: process.env,
  clock: systemClock,
  createSource: () => createMinistrySource(readMinistrySettings(process.env)),
  stdout: process.stdout,
  stderr: process.stderr,
});
