import type {ReportProgress} from '../progress';
import type {Table} from '../tabular/table';

export interface DatasetAddress {
  itemCode: string;
  endpoint: string;
}

export type UnavailableReason = 'not published' | 'locked for maintenance';

/** One of the ministry's two routes to the disclosure. */
export interface MinistrySource {
  /** How often the worker may fetch a whole term without burdening the ministry. */
  refreshIntervalDays: number;
  /** Returns the terms that may have data at `now`, newest first. */
  listTerms: (now: Date) => Promise<string[]>;
  /** Returns the nationwide table, or the reason that the term has none. */
  fetchDataset: (
    dataset: DatasetAddress,
    term: string,
    reportProgress?: ReportProgress,
  ) => Promise<Table | UnavailableReason>;
}

/** Converts `2026-1` to the ministry's `20261`. */
export function formatTermCode(term: string): string {
  return term.replace('-', '');
}

export function getPreviousTerm(term: string): string {
  const year = Number(term.slice(0, 4));
  return term.endsWith('2') ? `${year}-1` : `${year - 1}-2`;
}
