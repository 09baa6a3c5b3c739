import { format } from 'prettier';

export function calculateMedian(values: number[]): number {
  const sorted = values.toSorted((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middleIndex)] ?? NaN) + (sorted[Math.ceil(middleIndex)] ?? NaN)) / 2;
}

/** Prints a Markdown table for docs/performance.md. The keys of the first row are the column headers. */
export async function printTable(title: string, rows: Record<string, string | number>[]): Promise<void> {
  const headers = Object.keys(rows[0] ?? {});
  const lines = [headers, headers.map(() => '---'), ...rows.map((row) => headers.map((header) => row[header]))];
  const table = lines.map((cells) => `| ${cells.join(' | ')} |`).join('\n');
  console.log(`\n${await format(`### ${title}\n\n${table}`, { parser: 'markdown' })}`);
}
