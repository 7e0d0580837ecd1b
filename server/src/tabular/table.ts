/** One sheet or file as text cells, with any title, header and empty rows still in it. */
export interface Table {
  /** Names the source in messages. */
  name: string;
  sheetName?: string;
  rows: string[][];
}

export function buildTable(name: string, rows: readonly (readonly unknown[])[]): Table {
  return {name, rows: rows.map(row => row.map(formatCell))};
}

/** Builds a table whose header is the union of the keys of `records`. */
export function buildTableFromRecords(
  name: string,
  records: readonly Record<string, unknown>[],
): Table {
  const header = [...new Set(records.flatMap(record => Object.keys(record)))];
  return buildTable(name, [header, ...records.map(record => header.map(key => record[key]))]);
}

export function formatCell(value: unknown): string {
  if (value === null || value === undefined) return '';
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}
