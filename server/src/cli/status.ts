import type {Command} from 'commander';
import {countBy, partition} from 'es-toolkit';

import {type Kindergarten, kindergartenSchema, sectionSchema} from '@naranhi/core/api/kindergarten';
import {getCurrentVacancy} from '@naranhi/core/rules/openPlaces';

import {loadActiveRelease} from '../catalogue/releases';
import type {Queries} from '../database/connection';
import {findLastRun, JOB_NAMES, type JobName} from '../jobs/jobRuns';
import {getReviewStatus} from '../reviews/reviewStore';
import type {CommandContext} from './context';

const LABEL_WIDTH = 24;

const NULLABLE_FIELDS = kindergartenSchema
  .keyof()
  .options.filter(field => kindergartenSchema.shape[field].safeParse(null).success);

export function registerStatusCommand(
  program: Command,
  {clock, runWithDatabase, printLine}: CommandContext,
): void {
  program
    .command('status')
    .description('show the term of each dataset, the coverage of each field and the last job runs')
    .action(() =>
      runWithDatabase(async ({queries}) => {
        const release = await loadActiveRelease(queries);
        if (release) describeRelease(release.id, release.kindergartens).forEach(printLine);
        else printLine('No release is loaded. Run refresh or import-term.');

        const {reviewCount, kindergartenCount} = await getReviewStatus(queries, clock());
        printLine(`Reviews: ${reviewCount} for ${kindergartenCount} kindergartens`);
        printLine('Jobs:');
        for (const name of JOB_NAMES) printLine(formatRow(name, await describeJob(queries, name)));
      }),
    );
}

function describeRelease(releaseId: number, records: Kindergarten[]): string[] {
  const [centres, kindergartens] = partition(records, ({type}) => type === 'home');
  return [
    `Release ${releaseId}: ${kindergartens.length} kindergartens, ${centres.length} home-based centres`,
    'Terms (records):',
    formatRow('general', describeTerms(kindergartens.map(record => record.dataTerm))),
    ...sectionSchema.options.map(section =>
      formatRow(
        section,
        describeTerms(kindergartens.flatMap(record => record.sectionTerms[section] ?? [])),
      ),
    ),
    formatRow('childcare', describeTerms(centres.map(record => record.dataTerm))),
    'Coverage (kindergartens, home-based centres):',
    ...NULLABLE_FIELDS.map(field =>
      formatRow(
        field,
        `${describeCoverage(kindergartens, field)}  ${describeCoverage(centres, field)}`,
      ),
    ),
  ];
}

function describeTerms(terms: string[]): string {
  const counts = Object.entries(countBy(terms, term => term)).sort();
  return counts.map(([term, count]) => `${term} (${count})`).join(', ') || 'not loaded';
}

/** Rounds down, so that 100% means every record. */
function describeCoverage(records: Kindergarten[], field: keyof Kindergarten): string {
  const values = records.map(record =>
    field === 'vacancy' ? getCurrentVacancy(record) : record[field],
  );
  const knownCount = values.filter(value => value !== null).length;
  const percent = Math.floor((knownCount * 1000) / (records.length || 1)) / 10;
  return `${String(knownCount).padStart(6)} ${percent.toFixed(1).padStart(5)}%`;
}

async function describeJob(queries: Queries, name: JobName): Promise<string> {
  const run = await findLastRun(queries, name);
  if (!run) return 'never run';
  if (!run.finishedAt) return `started ${run.startedAt.toISOString()}, running or interrupted`;
  const time = run.finishedAt.toISOString();
  return run.error === null ? `succeeded ${time}` : `failed ${time}: ${run.error}`;
}

function formatRow(label: string, text: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${text}`;
}
