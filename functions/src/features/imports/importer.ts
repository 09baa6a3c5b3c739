import type { ImportChange, ImportRowErrorReason } from '@tafaddal/domain';
import type * as z from 'zod';
import { hasFieldValues } from '@server/infrastructure/firestore/revision';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import type { RecordEdit } from '@server/shared/record-audit-event';
import type { RowFormat } from './rows/row-format';

/** What a row would change, or why it cannot be applied to the stored records. */
type RowOutcome = ImportChange | ImportRowErrorReason;

/** Imports the records of one kind. */
export interface Importer<Row> {
  format: RowFormat<Row>;
  rowSchema: z.ZodType<Row>;
  maxRowCount: number;
  listOutcomes(project: ProjectTransaction['project'], rows: Row[]): Promise<RowOutcome[]>;
  writeRows(context: ProjectTransaction, rows: Row[]): Promise<RecordEdit[]>;
}

export function getChangeType(storedRecord: object | null, row: object): ImportChange['type'] {
  if (!storedRecord) return 'added';
  return hasFieldValues(storedRecord, row) ? 'unchanged' : 'updated';
}
