import {compact} from 'es-toolkit';

import type {Kindergarten, Section} from '@naranhi/core/api/kindergarten';

import type {Identity} from '../catalogue/identities';
import {toSiteKey} from '../catalogue/sites';
import {findHeader, requireHeader} from '../tabular/columns';
import type {Table} from '../tabular/table';
import {completeLocalPhones} from './areaCodes';
import {type DatasetName, DATASETS, type DatasetValues} from './datasets';
import {buildGeneral, type GeneralFields} from './general';
import {buildGeneralIdentity, buildRowIdentity} from './identityKeys';
import {type Findings, parseDatasetRows, detectDataset} from './parseDataset';
import {SECTION_BUILDERS} from './sections';

export interface DisclosureSource {
  term: string;
  /** Tables of any of the datasets, in any order. One dataset can span several tables. */
  tables: Iterable<Table> | AsyncIterable<Table>;
  /** The term of each dataset that is not from `term`, such as April's rooms in October. */
  sectionTerms?: Kindergarten['sectionTerms'];
}

export interface GeneralEntry {
  subject: string;
  identity: Identity;
  fields: GeneralFields;
}

/** The rows of all sections that identify a kindergarten with the same text. */
export interface SectionEntry {
  subject: string;
  identity: Identity;
  fieldsBySection: Partial<Record<Section, Partial<Kindergarten>>>;
}

export interface Disclosure extends Required<Omit<DisclosureSource, 'tables'>> {
  general: GeneralEntry[];
  /** General rows that cannot be loaded. They still show that a kindergarten has not closed. */
  incomplete: {identity: Identity}[];
  sectionEntries: Map<string, SectionEntry>;
  rowCounts: Partial<Record<DatasetName, number>>;
  findings: Findings;
}

/** Parses one table at a time, so that only one is in memory. */
export async function parseDisclosure(source: DisclosureSource): Promise<Disclosure> {
  const {term, tables, sectionTerms = {}} = source;
  const findings: Findings = {skipped: [], warnings: []};
  const disclosure: Disclosure = {
    term,
    sectionTerms,
    general: [],
    incomplete: [],
    sectionEntries: new Map(),
    rowCounts: {},
    findings,
  };

  for await (const table of tables) {
    const name = detectDataset(table);
    if (name === 'general') addGeneralTable(disclosure, table);
    else if (name) addSectionTable(disclosure, table, name);
    else findings.skipped.push({reason: 'Not one of the eight datasets', subject: table.name});
  }
  disclosure.general = removeDuplicates(disclosure.general, findings);
  disclosure.rowCounts.general = disclosure.general.length;
  findings.warnings = findings.warnings.concat(completeLocalPhones(disclosure.general));
  return disclosure;
}

function addGeneralTable({term, general, incomplete, findings}: Disclosure, table: Table): void {
  assertCoordinatePair(table);
  const rows = parseDatasetRows(table, DATASETS.general.columns, term, findings);
  for (const {subject, values, reportWarning} of rows) {
    const identity = buildGeneralIdentity(values);
    const fields = buildGeneral(values, reportWarning);
    if (fields) {
      general.push({subject, identity, fields});
    } else {
      incomplete.push({identity});
      findings.skipped.push({reason: 'No name, type or address', subject});
    }
  }
}

function addSectionTable<S extends Section>(
  {term, sectionTerms, sectionEntries, rowCounts, findings}: Disclosure,
  table: Table,
  section: S,
): void {
  const {columns} = DATASETS[section];
  const rows = parseDatasetRows(table, columns, sectionTerms[section] ?? term, findings);
  for (const {subject, values, reportWarning} of rows) {
    const {officialCode, office, localOffice, name, address} = values;
    const key = compact([name, address, office, localOffice, officialCode]).join(', ');
    const entry: SectionEntry = sectionEntries.get(key) ?? {
      subject: key,
      identity: buildRowIdentity(values),
      fieldsBySection: {},
    };
    if (!name || entry.fieldsBySection[section]) {
      findings.skipped.push({reason: name ? 'Repeats an earlier row' : 'No name', subject});
      continue;
    }
    entry.fieldsBySection[section] = SECTION_BUILDERS[section](
      values as DatasetValues<S>,
      reportWarning,
    );
    sectionEntries.set(key, entry);
    rowCounts[section] = (rowCounts[section] ?? 0) + 1;
  }
}

/** A table may lack both coordinate columns, but not one of them. */
function assertCoordinatePair(table: Table): void {
  const {lat, lng} = DATASETS.general.columns;
  const columns = {lat: {...lat, optional: false}, lng: {...lng, optional: false}};
  if (findHeader([table], columns)) requireHeader([table], columns);
}

function removeDuplicates(entries: GeneralEntry[], findings: Findings): GeneralEntry[] {
  const entriesByKey = new Map<string, GeneralEntry>();
  for (const entry of entries) {
    const {name, district, address} = entry.fields;
    const key = entry.identity.officialCode ?? `${name}|${district}|${toSiteKey(address)}`;
    if (entriesByKey.has(key)) {
      findings.skipped.push({reason: 'Repeats an earlier row', subject: entry.subject});
    } else {
      entriesByKey.set(key, entry);
    }
  }
  return [...entriesByKey.values()];
}
