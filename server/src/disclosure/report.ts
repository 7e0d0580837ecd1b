import {formatFindings} from '../catalogue/findings';
import {DATASET_NAMES, type DatasetName} from './datasets';
import type {Findings} from './parseDataset';

export interface ImportCounts {
  /** Kindergartens loaded from the general dataset. */
  loadedCount: number;
  /** Those of `loadedCount` that the previous release lacked. */
  addedCount: number;
  /** Those of `loadedCount` that have coordinates. */
  placedCount: number;
  removedCount: number;
}

export interface ImportReport extends ImportCounts, Findings {
  term: string;
  rowCounts: Partial<Record<DatasetName, number>>;
  /** False if the active release already held the same records. */
  isChanged: boolean;
}

export function formatImportReport(report: ImportReport): string[] {
  const {term, loadedCount, addedCount, placedCount, removedCount, rowCounts} = report;
  return [
    `Term ${term}: ${loadedCount} kindergartens loaded ` +
      `(${loadedCount - addedCount} kept their id, ${addedCount} new), ` +
      `${placedCount} placed, ${removedCount} removed.`,
    ...DATASET_NAMES.map(name =>
      rowCounts[name]
        ? `  ${name}: ${rowCounts[name]} rows`
        : `  ${name}: no rows, any earlier values kept`,
    ),
    ...formatFindings('Skipped', report.skipped),
    ...formatFindings('Warnings', report.warnings),
    report.isChanged ? 'Published a new release.' : 'Nothing changed.',
  ];
}
