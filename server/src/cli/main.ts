import {systemClock} from '../clock';
import {createMinistrySource, readMinistrySettings} from '../ministry/createSource';
import {runProgram} from './program';

process.exitCode = await runProgram(process.argv.slice(2), {
  environment: process.env,
  clock: systemClock,
  createSource: () => createMinistrySource(readMinistrySettings(process.env)),
  stdout: process.stdout,
  stderr: process.stderr,
});
