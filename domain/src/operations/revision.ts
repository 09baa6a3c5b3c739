import { OperationError } from './errors';

/** A document that members edit. */
export interface Revisioned {
  /** Incremented by every change to an editable field. Absent until the first one. */
  revision?: number;
}

export function getRevision({ revision = 0 }: Revisioned): number {
  return revision;
}

/** The callable protocol has no date type, so `Date` fields are ISO strings in `instants`. */
export interface SerializedFields {
  values: Record<string, unknown>;
  instants: Record<string, string>;
}

export function serializeFields(fields: object): SerializedFields {
  const serialized: SerializedFields = { values: {}, instants: {} };
  for (const [name, value] of Object.entries(fields)) {
    if (value instanceof Date) serialized.instants[name] = value.toISOString();
    else if (value !== undefined) serialized.values[name] = value;
  }
  return serialized;
}

export function deserializeFields({ values, instants }: SerializedFields): Record<string, unknown> {
  return { ...values, ...Object.fromEntries(Object.entries(instants).map(([name, text]) => [name, new Date(text)])) };
}

export class EditConflictError extends OperationError {
  /** The stored `revision` and the stored values of the fields that the edit writes; null if the record is deleted. */
  readonly storedFields: SerializedFields | null;

  constructor(storedFields: SerializedFields | null, message: string) {
    super('edit_conflict', message);
    this.storedFields = storedFields;
  }
}
