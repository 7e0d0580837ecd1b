import {maxBy, omit} from 'es-toolkit';

import {type Finding, reportInvalidCells} from '../catalogue/findings';
import {type Columns, findHeader} from '../tabular/columns';
import {type InvalidCell, parseRows, type RowValues} from '../tabular/rows';
import type {Table} from '../tabular/table';
import {findTermInFileName} from './cells';
import {
  DATASET_NAMES,
  type DatasetName,
  DATASETS,
  IDENTITY_COLUMNS,
  type IdentityValues,
} from './datasets';
import type {ReportWarning} from './sections';

export interface Findings {
  skipped: Finding[];
  warnings: Finding[];
}

export interface DatasetRow<C extends Columns> {
  /** Names the row in the report. */
  subject: string;
  values: IdentityValues & RowValues<C>;
  reportWarning: ReportWarning;
}

/** Returns the dataset that has the largest share of its columns in `table`, if any. */
export function detectDataset(table: Table): DatasetName | null {
  const matches = DATASET_NAMES.flatMap(name => {
    // Every dataset of the download has these two columns.
    const columns = omit<Columns, string>(DATASETS[name].columns, ['address', 'establishment']);
    const header = findHeader([table], columns);
    return header ? [{name, share: header.cellIndexes.size / Object.keys(columns).length}] : [];
  });
  return maxBy(matches, ({share}) => share)?.name ?? null;
}

/** Yields the rows that belong to `term`, and adds the rest and any invalid cell to `findings`. */
export function* parseDatasetRows<C extends Columns>(
  table: Table,
  columns: C,
  term: string,
  findings: Findings,
): Generator<DatasetRow<C>> {
  const invalidRows: {subject: string; invalidCells: InvalidCell[]}[] = [];
  let rowCount = 0;
  const namedTerm = findTermInFileName(table.name) ?? term;
  if (namedTerm !== term) {
    findings.warnings.push({
      reason: `Named for ${namedTerm}, stored as ${term}`,
      subject: table.name,
    });
  }

  for (const row of parseRows([table], {...IDENTITY_COLUMNS, ...columns})) {
    const values = row.values as DatasetRow<C>['values'];
    const subject = values.name ? `${row.location}, ${values.name}` : row.location;
    // The Open API can return the last filing of a kindergarten that closed years ago.
    if (values.term !== null && values.term !== term) {
      findings.skipped.push({reason: `Filed for ${values.term}, not ${term}`, subject});
      continue;
    }
    rowCount++;
    if (row.invalidCells.length > 0) invalidRows.push({subject, invalidCells: row.invalidCells});
    yield {subject, values, reportWarning: reason => findings.warnings.push({reason, subject})};
  }
  findings.warnings = findings.warnings.concat(reportInvalidCells(invalidRows, rowCount));
}
