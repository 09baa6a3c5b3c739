export const IMPORT_KINDS = ['faq', 'catalog'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export type ImportRowErrorReason =
  | 'answer_missing'
  | 'cell_is_date'
  | 'duplicate_row'
  | 'duration_invalid'
  | 'extra_cells'
  | 'name_missing'
  | 'price_ambiguous'
  | 'price_currency_mismatch'
  | 'price_invalid'
  | 'price_missing'
  | 'question_missing'
  | 'quote_unbalanced'
  | 'text_too_long'
  | 'unit_missing'
  | 'yes_no_invalid';

export interface ImportRowError {
  /** From 1, as a spreadsheet shows it. */
  rowNumber: number;
  reason: ImportRowErrorReason;
  /** The start of the row's first cells. */
  excerpt: string[];
}

export const IMPORT_CHANGE_TYPES = ['updated', 'added', 'unchanged'] as const;

/** What importing a row would do to the stored records. */
export interface ImportChange {
  type: (typeof IMPORT_CHANGE_TYPES)[number];
  /** Set if the row changes an item's price. */
  previousPrice?: number;
}

export interface ImportPreview<Row> {
  rows: Row[];
  /** One for each of `rows`. */
  changes: ImportChange[];
  errors: ImportRowError[];
  /** The titles of the columns that were not read. */
  ignoredColumns: string[];
  /** The names of a workbook's other sheets that have content. */
  ignoredSheets: string[];
}
