import { normalizeLine, OperationError, truncateText, type EncodedFile, type ImportRowError } from '@tafaddal/domain';
import { readTables } from './files/read-tables';
import type { Cell, TableRow } from './files/table';
import { findLayout, type Layout } from './rows/find-layout';
import { RowError } from './rows/row-error';
import type { ImportProject, RowFormat } from './rows/row-format';

const EXCERPT_CELL_COUNT = 6;
const EXCERPT_CELL_LENGTH = 40;
/** Leaves room for section headings and other invalid rows beside the most records that an import accepts. */
const MAX_DATA_ROW_COUNT = 1500;

type RowSource = Omit<ImportRowError, 'reason'>;

interface ParsedFile<Row> {
  records: { row: Row; source: RowSource }[];
  errors: ImportRowError[];
  ignoredColumns: string[];
  ignoredSheets: string[];
}

function describeRow({ rowNumber, cells }: TableRow): RowSource {
  const formatCell = (cell: Cell): string =>
    cell instanceof Date ? '…' : truncateText(normalizeLine(String(cell)), EXCERPT_CELL_LENGTH);
  const filledCells = cells.filter((cell) => cell !== null).slice(0, EXCERPT_CELL_COUNT);
  return { rowNumber, excerpt: filledCells.map(formatCell) };
}

function assertCellsIntact({ cells, hasUnbalancedQuote }: TableRow, { table, fields }: Layout<string>): void {
  if (hasUnbalancedQuote) throw new RowError('quote_unbalanced');
  if (table.hasPunctuationDelimiter && cells.slice(fields.length).some((cell) => cell !== null)) {
    throw new RowError('extra_cells');
  }
}

/** Reads the records of `file`. Throws an `OperationError` if the file as a whole cannot be imported. */
export async function parseImportFile<Row>(
  file: EncodedFile,
  format: RowFormat<Row>,
  project: ImportProject,
): Promise<ParsedFile<Row>> {
  const tables = (await readTables(file)).filter(({ rows }) => rows.length > 0);
  const [firstTable, ...otherTables] = tables;
  const layout =
    firstTable && findLayout([firstTable, ...otherTables], format, (rows) => format.listDefaultFields(rows, project));
  if (!layout?.dataRows.length) throw new OperationError('import_file_empty', `fileName=${file.fileName} has no rows`);
  if (layout.dataRows.length > MAX_DATA_ROW_COUNT) {
    throw new OperationError('import_too_many_rows', `fileName=${file.fileName} has over ${MAX_DATA_ROW_COUNT} rows`);
  }

  const records = new Map<string, { row: Row; source: RowSource }>();
  const errors: ImportRowError[] = [];
  for (const tableRow of layout.dataRows) {
    const source = describeRow(tableRow);
    try {
      assertCellsIntact(tableRow, layout);
      const row = format.parseRow((field) => tableRow.cells[layout.fields.indexOf(field)] ?? null, project);
      if (!row) continue;
      const key = format.getKey(row);
      if (records.has(key)) throw new RowError('duplicate_row');
      records.set(key, { row, source });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      errors.push({ ...source, reason: error.reason });
    }
  }
  return {
    records: [...records.values()],
    errors,
    ignoredColumns: layout.ignoredColumns,
    ignoredSheets: tables.flatMap((table) => (table === layout.table ? [] : (table.sheetName ?? []))),
  };
}
