import {compact} from 'es-toolkit';

import {type Finding, reportInvalidCells} from '../catalogue/findings';
import {publishRelease} from '../catalogue/releases';
import {type Clock, getKoreanDate} from '../clock';
import type {Database} from '../database/connection';
import {OperatorError} from '../operatorError';
import {parseRows} from '../tabular/rows';
import type {Table} from '../tabular/table';
import {buildVacancy, type SkipRow} from './buildVacancy';
import {VACANCY_COLUMNS, type VacancyRow} from './columns';
import {matchRows} from './matchRows';

export interface VacancyImportReport {
  rowCount: number;
  /** These three count kindergartens, not rows. */
  matchedCount: number;
  unmatchedCount: number;
  loadedCount: number;
  skipped: Finding[];
  isChanged: boolean;
}

/** Stores a report for each listed kindergarten in one transaction. The others keep theirs. */
export async function importVacancies(
  database: Database,
  {tables, clock}: {tables: Table[]; clock: Clock},
): Promise<VacancyImportReport> {
  const rows = [...parseRows(tables, VACANCY_COLUMNS)];
  if (rows.length === 0) throw new OperatorError(`${tables[0]?.name} has no rows.`);
  // Throws if a whole column has an unsupported format.
  reportInvalidCells(rows.map(row => ({...row, subject: describeRow(row)})));

  const now = clock();
  const skipped: Finding[] = [];
  const skipRow: SkipRow = (row, reason) => skipped.push({reason, subject: describeRow(row)});
  const rowsById = new Map<string, VacancyRow[]>();
  let unmatchedCount = 0;
  let loadedCount = 0;

  const isChanged = await publishRelease(database, 'Vacancy reports', async current => {
    const kindergartens = current.filter(({type}) => type !== 'home');
    if (kindergartens.length === 0) {
      throw new OperatorError('There are no kindergartens. Run refresh or import-term first.');
    }
    for (const {record, rows: groupRows} of matchRows(kindergartens, rows)) {
      if (record) {
        rowsById.set(record.id, groupRows.concat(rowsById.get(record.id) ?? []));
      } else {
        unmatchedCount++;
        for (const row of groupRows) skipRow(row, 'Unmatched');
      }
    }

    return current.map(record => {
      const recordRows = rowsById.get(record.id);
      const vacancy = recordRows && buildVacancy(record, recordRows, getKoreanDate(now), skipRow);
      if (!vacancy) return record;
      loadedCount++;
      return {...record, vacancy, updatedAt: now.toISOString()};
    });
  });

  return {
    rowCount: rows.length,
    matchedCount: rowsById.size,
    unmatchedCount,
    loadedCount,
    skipped,
    isChanged,
  };
}

function describeRow({location, values}: VacancyRow): string {
  return compact([location, values.name]).join(', ');
}
