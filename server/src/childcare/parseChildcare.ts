import {compact, partition, uniq} from 'es-toolkit';

import {type Finding, reportInvalidCells} from '../catalogue/findings';
import {OperatorError} from '../operatorError';
import {REGIONS} from '../regions/regions';
import {resolveRegion} from '../regions/resolveRegion';
import {parseDate} from '../tabular/cells';
import {parseRows} from '../tabular/rows';
import type {Table} from '../tabular/table';
import {buildCentre, type Centre} from './buildCentre';
import {CHILDCARE_COLUMNS, type ChildcareValues} from './columns';

const DATE_IN_NAME_PATTERN = /20\d\d[-.]?\d\d[-.]?\d\d/g;

export interface ChildcareFile {
  date: string;
  /** These two hold home-based centres only. */
  operatingCentres: Centre[];
  closedCentres: Centre[];
  /** The districts in which the file lists an operating centre of any type. */
  districts: string[];
  skipped: Finding[];
  warnings: Finding[];
}

export function parseChildcare(tables: Table[], today: string, givenDate?: string): ChildcareFile {
  if (givenDate && givenDate > today) {
    throw new OperatorError(`--date ${givenDate} is later than today, ${today}.`);
  }
  const rows = Array.from(parseRows(tables, CHILDCARE_COLUMNS), row => ({
    values: row.values,
    subject: compact([row.location, row.values.name]).join(', '),
    // Centres routinely enter a personal e-mail address as their homepage.
    invalidCells: row.invalidCells.filter(({key}) => key !== 'homepage'),
  }));
  const homeRows = rows.filter(({values}) => values.isHomeBased);
  if (homeRows.length === 0) {
    throw new OperatorError(`${tables[0]?.name} lists no home-based centre (가정).`);
  }
  const date = givenDate ?? findFileDate(tables, rows, today);
  const [closedRows, otherRows] = partition(homeRows, ({values}) => values.isOperating === false);

  const centresByKey = new Map<string, Centre>();
  const skipped: Finding[] = [];
  for (const {values, subject} of otherRows) {
    const centre = buildCentre(values, date);
    const key = values.officialCode ?? String(centre?.identity.keys);
    if (!values.isOperating) skipped.push({reason: 'Unknown operating status', subject});
    else if (!centre) skipped.push({reason: 'No name, or no address in a known region', subject});
    else if (centresByKey.has(key)) skipped.push({reason: 'Duplicate of an earlier row', subject});
    else centresByKey.set(key, centre);
  }

  return {
    date,
    operatingCentres: [...centresByKey.values()],
    closedCentres: compact(closedRows.map(({values}) => buildCentre(values, date))),
    districts: listDistricts(rows.filter(({values}) => values.isOperating)),
    skipped,
    warnings: reportInvalidCells(otherRows),
  };
}

/** Omits a label that has subdivisions: one vague address does not cover a whole province. */
function listDistricts(rows: {values: ChildcareValues}[]): string[] {
  const labels = compact(rows.map(({values}) => resolveRegion(values.address ?? '')?.district));
  return uniq(labels).filter(
    label => !REGIONS.some(({district}) => district.startsWith(`${label} `)),
  );
}

/**
 * The portal's workbook states its date only in the sheet name, which saving it as CSV drops. A
 * file is at least as new as its newest licence.
 */
function findFileDate(tables: Table[], rows: {values: ChildcareValues}[], today: string): string {
  const names = tables.flatMap(({sheetName, name}) => [sheetName, name]).join(' ');
  const candidates = [
    ...sortNewestFirst(rows.map(({values}) => values.asOf)),
    ...compact((names.match(DATE_IN_NAME_PATTERN) ?? []).map(parseDate)),
    ...sortNewestFirst(rows.map(({values}) => values.licenceDate)),
  ];
  const date = candidates.find(candidate => candidate <= today);
  if (!date) throw new OperatorError(`${tables[0]?.name} states no date. Pass --date.`);
  return date;
}

function sortNewestFirst(dates: (string | null)[]): string[] {
  return compact(dates).sort().reverse();
}
