import {compact} from 'es-toolkit';

import {type Finding, reportInvalidCells} from '../catalogue/findings';
import {OperatorError} from '../operatorError';
import {parseDate} from '../tabular/cells';
import {parseRows} from '../tabular/rows';
import type {Table} from '../tabular/table';
import {buildCentre, type Centre} from './buildCentre';
import {CHILDCARE_COLUMNS, type ChildcareValues} from './columns';

const DATE_IN_NAME_PATTERN = /20\d\d[-.]?\d\d[-.]?\d\d/g;

export interface ChildcareFile {
  date: string;
  /** The operating home-based centres. */
  centres: Centre[];
  /** The districts in which the file lists a home-based centre, operating or not. */
  districts: Set<string>;
  skipped: Finding[];
  doubted: Finding[];
}

export function parseChildcare(tables: Table[], today: string, date?: string): ChildcareFile {
  const rows = [...parseRows(tables, CHILDCARE_COLUMNS)];
  const homeRows = rows.filter(({values}) => values.isHomeBased);
  if (homeRows.length === 0) {
    throw new OperatorError(`${tables[0]?.name} lists no home-based centre (가정).`);
  }
  date ??= findFileDate(
    tables,
    rows.map(row => row.values),
    today,
  );

  const centresByKey = new Map<string, Centre>();
  const districts = new Set<string>();
  const skipped: Finding[] = [];
  const checkedRows = [];
  for (const {location, values, invalidCells} of homeRows) {
    const subject = compact([location, values.name]).join(', ');
    const centre = buildCentre(values, date);
    const key = values.officialCode ?? String(centre?.identity.keys);
    if (centre) districts.add(centre.fields.district);
    if (values.isOperating !== false) checkedRows.push({subject, invalidCells});

    if (!values.isOperating) skipped.push({reason: 'Not operating', subject});
    else if (!centre) skipped.push({reason: 'No name, or no address in a known region', subject});
    else if (centresByKey.has(key)) skipped.push({reason: 'Duplicate of an earlier row', subject});
    else centresByKey.set(key, centre);
  }
  const doubted = reportInvalidCells(checkedRows);
  return {date, centres: [...centresByKey.values()], districts, skipped, doubted};
}

/**
 * The portal's workbook states its date only in the sheet name, which saving it as CSV drops. A
 * file is at least as new as its newest licence.
 */
function findFileDate(tables: Table[], rows: ChildcareValues[], today: string): string {
  const names = tables.flatMap(({sheetName, name}) => [sheetName, name]).join(' ');
  const candidates = [
    ...sortNewestFirst(rows.map(row => row.asOf)),
    ...compact((names.match(DATE_IN_NAME_PATTERN) ?? []).map(parseDate)),
    ...sortNewestFirst(rows.map(row => row.licenceDate)),
  ];
  const date = candidates.find(candidate => candidate <= today);
  if (!date) throw new OperatorError(`${tables[0]?.name} states no date. Pass --date.`);
  return date;
}

function sortNewestFirst(dates: (string | null)[]): string[] {
  return compact(dates).sort().reverse();
}
