import {createHash} from 'node:crypto';

import {type Kindergarten, type Section, sectionSchema} from '@naranhi/core/api/kindergarten';

import type {Clock} from '../clock';
import type {Database} from '../database/connection';
import {DATASETS} from '../disclosure/datasets';
import {importTerm} from '../disclosure/importTerm';
import type {DisclosureSource} from '../disclosure/parseDisclosure';
import {formatImportReport} from '../disclosure/report';
import {OperatorError} from '../operatorError';
import type {ReportProgress} from '../progress';
import type {Table} from '../tabular/table';
import {getPreviousTerm, type MinistrySource} from './source';

const APRIL_ONLY_SECTIONS: Section[] = ['rooms', 'afterSchool'];

interface RefreshOptions {
  database: Database;
  source: MinistrySource;
  clock: Clock;
  force?: boolean;
  /** Skips data that an earlier refresh imported, so that a later rollback stays in effect. */
  skipIfUnchanged?: boolean;
  printLine: (text: string) => void;
  reportProgress?: ReportProgress;
}

/** Fetches every dataset of the newest term, and only then imports them as one release. */
export async function refreshDisclosure(options: RefreshOptions): Promise<void> {
  const {database, clock, force, skipIfUnchanged, printLine, reportProgress} = options;
  const disclosure = await fetchDisclosure(options);
  const digest = createHash('sha256').update(JSON.stringify(disclosure)).digest('hex');
  const lastRefresh = await database.queries
    .selectFrom('lastRefresh')
    .selectAll()
    .executeTakeFirst();
  if (skipIfUnchanged && lastRefresh?.digest === digest) {
    printLine(`The ministry's data for ${disclosure.term} is unchanged since the last refresh.`);
    return;
  }

  const report = await importTerm(database, {...disclosure, force, clock, reportProgress});
  await database.queries.deleteFrom('lastRefresh').execute();
  await database.queries.insertInto('lastRefresh').values({digest}).execute();
  formatImportReport(report).forEach(printLine);
}

async function fetchDisclosure(options: RefreshOptions): Promise<DisclosureSource> {
  const {source, printLine, reportProgress} = options;
  const {term, generalTable} = await findNewestTerm(options);
  const tables = [generalTable];
  const sectionTerms: Kindergarten['sectionTerms'] = {};

  for (const section of sectionSchema.options) {
    let result = await source.fetchDataset(DATASETS[section], term, reportProgress);
    if (result === 'not published' && term.endsWith('2') && APRIL_ONLY_SECTIONS.includes(section)) {
      const aprilTerm = getPreviousTerm(term);
      sectionTerms[section] = aprilTerm;
      result = await source.fetchDataset(DATASETS[section], aprilTerm, reportProgress);
    }
    if (typeof result === 'string') printLine(`The ${section} dataset of ${term} is ${result}.`);
    else tables.push(result);
  }
  return {term, tables, sectionTerms};
}

/** The ministry lists a term weeks before it has data. */
async function findNewestTerm(
  options: RefreshOptions,
): Promise<{term: string; generalTable: Table}> {
  const {source, clock, reportProgress} = options;
  const terms = await source.listTerms(clock());
  for (const term of terms) {
    const result = await source.fetchDataset(DATASETS.general, term, reportProgress);
    if (result === 'locked for maintenance') {
      throw new OperatorError(`The general dataset of ${term} is ${result}. Try again later.`);
    }
    if (result !== 'not published') return {term, generalTable: result};
  }
  throw new OperatorError(`The ministry has no data for these terms: ${terms.join(', ')}.`);
}
