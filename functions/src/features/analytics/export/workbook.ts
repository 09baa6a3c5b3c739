import { getCurrencyDecimals, getUtcOffsetMin, MINUTE_MS, type Locale } from '@tafaddal/domain';
import type { Cell } from 'write-excel-file/node';

/** `width` is in characters. A string cell is stored as text, so one that starts with `=` is no formula. */
export type Column<Item> = [title: string, width: number, getCell: (item: Item) => Cell];

export interface Worksheet {
  sheet: string;
  data: Cell[][];
  columns: { width: number }[];
}

export function createWorksheet<Item>(name: string, items: Item[], columns: Column<Item>[]): Worksheet {
  const header = columns.map(([value]) => ({ value, fontWeight: 'bold' as const }));
  return {
    sheet: name,
    data: [header, ...items.map((item) => columns.map(([, , getCell]) => getCell(item)))],
    columns: columns.map(([, width]) => ({ width })),
  };
}

/** A spreadsheet date has no timezone, so the cell holds the wall clock time in `timezone`. */
export function createDateCell(instant: Date | null | undefined, timezone: string): Cell {
  return (
    instant && {
      value: new Date(+instant + getUtcOffsetMin(instant, timezone) * MINUTE_MS),
      format: 'yyyy-mm-dd hh:mm',
    }
  );
}

export function createMoneyCell(amount: number | null | undefined, currency: string): Cell {
  return typeof amount === 'number'
    ? { value: amount, format: `#,##0.${'0'.repeat(getCurrencyDecimals(currency))}` }
    : null;
}

export async function writeWorkbook(worksheets: Worksheet[], locale: Locale): Promise<Buffer> {
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  const options = { rightToLeft: locale === 'ar', stickyRowsCount: 1 };
  return writeXlsxFile(worksheets.map((worksheet) => ({ ...worksheet, ...options }))).toBuffer();
}
