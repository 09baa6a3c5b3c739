import { normalizeText, OperationError, truncateText } from '@tafaddal/domain';
import { hasSeveralCells, type Cell, type Table, type TableRow } from '../files/table';

const MAX_TITLE_ROW_COUNT = 20;
const MAX_COLUMN_TITLE_LENGTH = 80;

export interface ColumnDefinitions<Field extends string> {
  /** Patterns of each field's normalized column title, the most specific first. */
  titlePatterns: Record<Field, RegExp[]>;
  requiredFields: Field[];
}

export interface Layout<Field extends string> {
  table: Table;
  dataRows: TableRow[];
  /** The field of each column; undefined for a column that is not read. */
  fields: (Field | undefined)[];
  ignoredColumns: string[];
}

/** Removes remarks in brackets, punctuation and the Arabic article. */
function normalizeTitle(cell: Cell): string {
  return normalizeText(
    String(cell ?? '')
      .slice(0, MAX_COLUMN_TITLE_LENGTH)
      .replace(/([a-z])([A-Z])/g, '$1 $2'),
  )
    .replace(/[([].*?[)\]]/g, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .replace(/(^| )ال/g, '$1')
    .trim();
}

/** The indexes of the titles that match the first of `patterns` that any matches. */
function findColumnIndexes(titles: string[], patterns: RegExp[]): number[] {
  const pattern = patterns.find((candidate) => titles.some((title) => candidate.test(title)));
  return titles.flatMap((title, index) => (pattern?.test(title) ? [index] : []));
}

function listMissingFields<Field extends string>(row: TableRow, columns: ColumnDefinitions<Field>): Field[] {
  const titles = row.cells.map(normalizeTitle);
  return columns.requiredFields.filter((field) => findColumnIndexes(titles, columns.titlePatterns[field]).length === 0);
}

function createHeaderLayout<Field extends string>(
  table: Table,
  header: TableRow,
  { titlePatterns }: ColumnDefinitions<Field>,
): Layout<Field> {
  const titles = header.cells.map(normalizeTitle);
  const fields: (Field | undefined)[] = titles.map(() => undefined);
  for (const field of Object.keys(titlePatterns) as Field[]) {
    const [index, ...otherIndexes] = findColumnIndexes(titles, titlePatterns[field]);
    if (otherIndexes.length > 0) {
      throw new OperationError(
        'import_columns_ambiguous',
        `row ${header.rowNumber} has several titles for field=${field}`,
      );
    }
    if (index !== undefined) fields[index] ??= field;
  }
  const isRepeatedHeader = ({ cells }: TableRow): boolean =>
    titles.every((title, index) => title === normalizeTitle(cells[index] ?? null));
  return {
    table,
    dataRows: table.rows.filter((row) => row.rowNumber > header.rowNumber && !isRepeatedHeader(row)),
    fields,
    ignoredColumns: header.cells
      .filter((cell, index) => cell !== null && !fields[index])
      .map((cell) => truncateText(String(cell).trim(), MAX_COLUMN_TITLE_LENGTH)),
  };
}

/** Reading a table by position under a header such as `name, quantity` would take quantities for prices. */
function assertNoPartialHeader<Field extends string>({ rows }: Table, columns: ColumnDefinitions<Field>): void {
  for (const row of rows.slice(0, MAX_TITLE_ROW_COUNT + 1).filter(hasSeveralCells)) {
    if (row.cells.some((cell) => /\d/.test(normalizeTitle(cell)))) return;
    const missingFields = listMissingFields(row, columns);
    if (missingFields.length < columns.requiredFields.length) {
      throw new OperationError('import_column_missing', `row ${row.rowNumber} has no title for field=${missingFields}`);
    }
  }
}

/**
 * Selects the first of `tables` that has a header. Without one, it is the first table, and its columns from the first
 * one that has content hold `listDefaultFields`.
 */
export function findLayout<Field extends string>(
  tables: [Table, ...Table[]],
  columns: ColumnDefinitions<Field>,
  listDefaultFields: (rows: Cell[][]) => Field[],
): Layout<Field> {
  for (const table of tables) {
    const header = table.rows
      .slice(0, MAX_TITLE_ROW_COUNT + 1)
      .find((row) => hasSeveralCells(row) && listMissingFields(row, columns).length === 0);
    if (header) return createHeaderLayout(table, header, columns);
  }
  const [table] = tables;
  assertNoPartialHeader(table, columns);
  const firstIndex = Math.min(...table.rows.map(({ cells }) => cells.findIndex((cell) => cell !== null)));
  const fields = listDefaultFields(table.rows.map(({ cells }) => cells.slice(firstIndex)));
  return { table, dataRows: table.rows, fields: [...Array<undefined>(firstIndex), ...fields], ignoredColumns: [] };
}
