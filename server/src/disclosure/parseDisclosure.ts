import type {Kindergarten, Section} from '@naranhi/core/api/kindergarten';

import type {Identity} from '../catalogue/identities';
import {findHeader, requireHeader} from '../tabular/columns';
import type {Table} from '../tabular/table';
import {DATASETS, type DatasetValues} from './datasets';
import {buildGeneral, type GeneralFields} from './general';
import {buildGeneralIdentity, buildRowIdentity} from './identityKeys';
import {type Findings, parseDatasetRows, recogniseDataset} from './parseDataset';
import {SECTION_BUILDERS} from './sections';

export interface DisclosureSource {
  term: string;
  /** Tables of any of the datasets, in any order. One dataset can span several tables. */
  tables: Iterable<Table> | AsyncIterable<Table>;
  /** The term of each dataset that is not from `term`, such as April's rooms in October. */
  sectionTerms?: Kindergarten['sectionTerms'];
}

/** What one row says about one kindergarten. */
export interface Entry<Fields> {
  subject: string;
  identity: Identity;
  fields: Fields;
}

export interface SectionDataset {
  term: string;
  entries: Entry<Partial<Kindergarten>>[];
}

export interface Disclosure {
  term: string;
  general: Entry<GeneralFields>[];
  /** General rows that cannot be loaded. They still show that a kindergarten has not closed. */
  incomplete: {identity: Identity}[];
  sections: Map<Section, SectionDataset>;
  findings: Findings;
}

/** Parses one table at a time, so that only one is in memory. */
export async function parseDisclosure(source: DisclosureSource): Promise<Disclosure> {
  const {term, tables, sectionTerms = {}} = source;
  const findings: Findings = {skipped: [], doubted: []};
  const disclosure: Disclosure = {term, general: [], incomplete: [], sections: new Map(), findings};

  for await (const table of tables) {
    const name = recogniseDataset(table);
    if (name === 'general') addGeneralTable(disclosure, table);
    else if (name) addSectionTable(disclosure, table, name, sectionTerms[name] ?? term);
    else findings.skipped.push({reason: 'Not one of the eight datasets', subject: table.name});
  }
  return {...disclosure, general: removeDuplicates(disclosure.general, findings)};
}

function addGeneralTable({term, general, incomplete, findings}: Disclosure, table: Table): void {
  assertCoordinatePair(table);
  const rows = parseDatasetRows(table, DATASETS.general.columns, term, findings);
  for (const {subject, values, reportDoubt} of rows) {
    const identity = buildGeneralIdentity(values);
    const fields = buildGeneral(values, reportDoubt);
    if (fields) {
      general.push({subject, identity, fields});
    } else {
      incomplete.push({identity});
      findings.skipped.push({reason: 'No name, type or address', subject});
    }
  }
}

function addSectionTable<S extends Section>(
  {sections, findings}: Disclosure,
  table: Table,
  section: S,
  term: string,
): void {
  const entries = sections.get(section)?.entries ?? [];
  const rows = parseDatasetRows(table, DATASETS[section].columns, term, findings);
  for (const {subject, values, reportDoubt} of rows) {
    const fields = SECTION_BUILDERS[section](values as DatasetValues<S>, reportDoubt);
    entries.push({subject, identity: buildRowIdentity(values), fields});
  }
  sections.set(section, {term, entries});
}

/** A table may lack both coordinate columns, but not one of them. */
function assertCoordinatePair(table: Table): void {
  const {lat, lng} = DATASETS.general.columns;
  const columns = {lat: {...lat, optional: false}, lng: {...lng, optional: false}};
  if (findHeader([table], columns)) requireHeader([table], columns);
}

function removeDuplicates(
  entries: Entry<GeneralFields>[],
  findings: Findings,
): Entry<GeneralFields>[] {
  const entriesByKey = new Map<string, Entry<GeneralFields>>();
  for (const entry of entries) {
    const key = entry.identity.officialCode ?? `${entry.fields.name}|${entry.fields.address}`;
    if (entriesByKey.has(key)) {
      findings.skipped.push({reason: 'Repeats an earlier row', subject: entry.subject});
    } else {
      entriesByKey.set(key, entry);
    }
  }
  return [...entriesByKey.values()];
}
