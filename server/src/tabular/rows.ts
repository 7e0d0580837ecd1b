import {isEqual} from 'es-toolkit';

import {OperatorError} from '../operatorError';
import {isBlank, normalizeCell} from './cells';
import {type Columns, requireHeader} from './columns';
import type {Table} from './table';

/** A value is null if its cell is blank or invalid. */
export type RowValues<C extends Columns> = {[Key in keyof C]: ReturnType<C[Key]['parse']> | null};

export interface Row<C extends Columns> {
  /** For messages, such as `general.csv row 12`. */
  location: string;
  values: RowValues<C>;
  /** The cells that are not blank and that their parser rejected. */
  invalidCells: InvalidCell[];
}

export interface InvalidCell {
  key: string;
  header: string;
  text: string;
}

/**
 * Parses the data rows of the table whose header matches `columns` best, skipping title rows,
 * empty rows and repeated headers. Throws if a column is missing or a row's cells are shifted.
 */
export function* parseRows<C extends Columns>(
  tables: readonly Table[],
  columns: C,
): Generator<Row<C>> {
  const {table, rowIndex: headerIndex, cellIndexes} = requireHeader(tables, columns);
  const headerCells = table.rows[headerIndex] ?? [];
  const columnCount = countCells(headerCells);
  const columnEntries = Object.entries(columns);

  for (const [rowIndex, cells] of table.rows.entries()) {
    const cellCount = countCells(cells);
    if (rowIndex <= headerIndex || cellCount === 0 || isEqual(cells, headerCells)) continue;
    const location = `${table.name} row ${rowIndex + 1}`;
    if (cellCount > columnCount) {
      throw new OperatorError(
        `${location} has ${cellCount} cells but the header has ${columnCount}. ` +
          'Quote the cell that contains the delimiter, or remove the extra cells.',
      );
    }

    const values: Record<string, unknown> = {};
    const invalidCells: InvalidCell[] = [];
    for (const [key, {parse}] of columnEntries) {
      values[key] = null;
      const cellIndex = cellIndexes.get(key);
      if (cellIndex === undefined) continue;
      const text = normalizeCell(cells[cellIndex] ?? '');
      if (isBlank(text)) continue;
      values[key] = parse(text);
      if (values[key] === null)
        invalidCells.push({key, header: headerCells[cellIndex] ?? '', text});
    }
    yield {location, values: values as RowValues<C>, invalidCells};
  }
}

/** Counts up to the last cell that has content. */
function countCells(cells: readonly string[]): number {
  return cells.findLastIndex(cell => cell.trim() !== '') + 1;
}
