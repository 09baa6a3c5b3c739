import { createTableRow, hasSeveralCells, MAX_TABLE_ROW_COUNT, type Table, type TableRow } from './table';

/** The less often a delimiter occurs inside a cell, the more a row that it splits counts for it. */
const DELIMITER_WEIGHTS = { '\t': 3, ';': 1.5, ',': 1, '؛': 0.5, '،': 0.4 };

async function splitText(text: string, delimiter: string): Promise<TableRow[]> {
  const { default: Papa } = await import('papaparse');
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const row = createTableRow(data, ++rowNumber);
      if (row) rows.push({ ...row, hasUnbalancedQuote: errors.length > 0 });
      if (rows.length === MAX_TABLE_ROW_COUNT) parser.abort();
    },
  });
  return rows;
}

/**
 * Returns one table for each delimiter, the likeliest first. Papa Parse's own guess is misled by a title row and by
 * decimal commas.
 */
export async function readDelimitedText(content: Buffer): Promise<Table[]> {
  const text = new TextDecoder().decode(content).replace(/\r\n?/g, '\n').trimEnd();
  if (!/[\p{L}\p{N}]/u.test(text)) return [];
  const candidates = await Promise.all(
    Object.entries(DELIMITER_WEIGHTS).map(async ([delimiter, weight]) => {
      const rows = await splitText(text, delimiter);
      const score = weight * rows.filter((row) => hasSeveralCells(row) && !row.hasUnbalancedQuote).length;
      return { rows, hasPunctuationDelimiter: delimiter !== '\t', score };
    }),
  );
  return candidates.sort((first, second) => second.score - first.score);
}
