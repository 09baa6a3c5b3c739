import { normalizeLine } from '@tafaddal/domain';

/** Null if the cell is blank. Only a workbook has other types than string. */
export type Cell = string | number | boolean | Date | null;

export interface TableRow {
  rowNumber: number;
  cells: Cell[];
  hasUnbalancedQuote?: boolean;
}

/** A workbook's sheet, or one way to split a text into cells. */
export interface Table {
  /** The rows that have content, and at most `MAX_TABLE_ROW_COUNT` of them. */
  rows: TableRow[];
  sheetName?: string;
  /** Whether the delimiter also occurs in ordinary text, where it splits an unquoted cell in two. */
  hasPunctuationDelimiter?: boolean;
}

/** More than any import accepts, so that a truncated table is always refused. */
export const MAX_TABLE_ROW_COUNT = 2000;
const MAX_TABLE_COLUMN_COUNT = 200;

/** Returns null if every value is blank. */
export function createTableRow(values: Cell[], rowNumber: number): TableRow | null {
  const cells = values
    .slice(0, MAX_TABLE_COLUMN_COUNT)
    .map((value) => (typeof value === 'string' && normalizeLine(value) === '' ? null : value));
  return cells.some((cell) => cell !== null) ? { rowNumber, cells } : null;
}

export function hasSeveralCells({ cells }: TableRow): boolean {
  return cells.filter((cell) => cell !== null).length > 1;
}
