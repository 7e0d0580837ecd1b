import {Command, CommanderError} from 'commander';

import {registerChildcareCommands} from '../childcare/commands';
import type {Clock} from '../clock';
import {connectDatabase, type Database} from '../database/connection';
import {migrateDatabase} from '../database/migrate';
import {registerDisclosureCommands} from '../disclosure/commands';
import {registerFeedbackCommands} from '../feedback/commands';
import {registerGeocodingCommands} from '../geocoding/commands';
import {registerMinistryCommands} from '../ministry/commands';
import type {MinistrySource} from '../ministry/source';
import {registerReviewCommands} from '../reviews/commands';
import {readDatabaseUrl} from '../settings';
import {registerVacancyCommands} from '../vacancies/commands';
import type {CommandContext} from './context';
import {describeFailure} from './describeFailure';
import {registerStatusCommand} from './status';
import {createProgressBar, writeLine} from './terminal';

export interface ProgramOptions {
  environment: NodeJS.ProcessEnv;
  clock: Clock;
  createSource: () => MinistrySource;
  stdout: NodeJS.WritableStream;
  stderr: NodeJS.WritableStream;
}

/** Runs one `data` command and returns its exit code. Rethrows errors that are defects. */
export async function runProgram(args: string[], options: ProgramOptions): Promise<number> {
  const {environment, clock, createSource, stdout, stderr} = options;
  const progressBar = createProgressBar(stderr);
  const context: CommandContext = {
    clock,
    runWithDatabase: action => runWithDatabase(readDatabaseUrl(environment), action),
    printLine: text => {
      progressBar.clear();
      writeLine(stdout, text);
    },
    reportProgress: progressBar.report,
  };

  const program = new Command('npm run data --')
    .description("Loads and inspects Naranhi's data in the database that DATABASE_URL names.")
    .configureOutput({writeOut: text => stdout.write(text), writeErr: text => stderr.write(text)})
    .exitOverride();
  registerMinistryCommands(program, context, createSource);
  registerDisclosureCommands(program, context);
  registerChildcareCommands(program, context);
  registerVacancyCommands(program, context);
  registerGeocodingCommands(program, context);
  registerReviewCommands(program, context, environment);
  registerFeedbackCommands(program, context);
  registerStatusCommand(program, context);

  try {
    await program.parseAsync(args, {from: 'user'}).finally(progressBar.clear);
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    const description = describeFailure(error);
    if (description === null) throw error;
    writeLine(stderr, `error: ${description}`);
    return 1;
  }
}

export async function runWithDatabase<T>(
  databaseUrl: string,
  action: (database: Database) => Promise<T>,
): Promise<T> {
  const database = connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
    return await action(database);
  } finally {
    await database.close();
  }
}
