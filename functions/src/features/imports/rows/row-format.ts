import type { Locale, Project, ProjectType } from '@tafaddal/domain';
import type { Cell } from '../files/table';
import type { ColumnDefinitions } from './find-layout';

export type ImportProject = Pick<Project, 'type' | 'currency'>;

/** How the records of one kind are written in a table. */
export interface RowFormat<Row> extends ColumnDefinitions<keyof Row & string> {
  /** The fields, in order, of `rows` that have no header. */
  listDefaultFields(rows: Cell[][], project: ImportProject): (keyof Row & string)[];
  /** Returns null for a row that is no record, such as a total. Throws `RowError`. */
  parseRow(getCell: (field: keyof Row & string) => Cell, project: ImportProject): Row | null;
  /** Equal for two rows that describe the same record. */
  getKey(row: Row): string;
  /** A header and example rows. */
  samples: Record<ProjectType, Record<Locale, (string | number)[][]>>;
}
