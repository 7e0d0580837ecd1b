import {Argument, Command, Option} from 'commander';
import {z} from 'zod';

import {termSchema} from '@naranhi/core/api/kindergarten';
import {getTermOfDate} from '@naranhi/core/rules/term';

import {exitWithFailure} from '../../server/src/cli/describeFailure';
import {runProgram, runWithDatabase} from '../../server/src/cli/program';
import {getKoreanDate, systemClock} from '../../server/src/clock';
import {runWorker} from '../../server/src/jobs/runWorker';
import {getPreviousTerm} from '../../server/src/ministry/source';
import {OperatorError} from '../../server/src/operatorError';
import {readDatabaseUrl} from '../../server/src/settings';
import {startPortalStandIn} from '../reviews/portalStandIn';
import {generateKindergartens, SAMPLE_KINDERGARTEN_COUNT} from '../sample/kindergartens';
import {buildSampleWriterUrl, reserveForSample} from '../sample/sampleDatabase';
import {type Fault, FAULTS} from './faults';
import {startMinistryStandIn} from './ministryStandIn';
import {createStandInSource, type Route, ROUTES} from './standInSource';

interface Flags {
  route: Route;
  term: string;
  count: number;
  fault?: Fault;
  locked?: string[];
  force?: boolean;
}

async function runAgainstStandIns(command: string, flags: Flags): Promise<void> {
  const databaseUrl = readDatabaseUrl(process.env);
  if (!(await runWithDatabase(databaseUrl, ({queries}) => reserveForSample(queries)))) {
    throw new OperatorError('This database holds real data. Set DATABASE_URL to an empty one.');
  }

  const kindergartens = generateKindergartens(flags.count);
  const ministry = await startMinistryStandIn({
    kindergartensByTerm: {
      [getPreviousTerm(flags.term)]: kindergartens,
      [flags.term]: kindergartens,
    },
    lockedItemCodes: flags.locked,
    selectFault: () => flags.fault,
  });
  const portal = await startPortalStandIn(() => []);
  const source = createStandInSource(ministry, flags.route);
  const environment = {
    DATABASE_URL: buildSampleWriterUrl(databaseUrl),
    ...portal.environments.naver,
  };
  if (command === 'worker') return runWorker(environment, source);

  process.exitCode = await runProgram(flags.force ? [command, '--force'] : [command], {
    environment,
    clock: systemClock,
    createSource: () => source,
    stdout: process.stdout,
    stderr: process.stderr,
  });
  await Promise.all([ministry.close(), portal.close()]);
}

await new Command('npm run dev:data --')
  .description(
    'Runs a real command, or the worker, against loopback stand-ins with fictional data.',
  )
  .addArgument(new Argument('<command>').choices(['refresh', 'collect-reviews', 'worker']))
  .addOption(new Option('--route <route>').choices(ROUTES).default('download'))
  .option(
    '--term <term>',
    'the newest term',
    text => termSchema.parse(text),
    getTermOfDate(getKoreanDate(systemClock())),
  )
  .option(
    '--count <count>',
    'the number of kindergartens',
    text => z.coerce.number().int().min(0).parse(text),
    SAMPLE_KINDERGARTEN_COUNT,
  )
  .addOption(
    new Option('--fault <fault>', 'the answer to every request').choices(Object.keys(FAULTS)),
  )
  .option('--locked <itemCodes...>', 'the datasets under maintenance, such as 06 14')
  .option('--force', 'passed to refresh')
  .action(runAgainstStandIns)
  .parseAsync()
  .catch(exitWithFailure);
