import { EditConflictError, getRevision, serializeFields, type Revisioned, type WithId } from '@tafaddal/domain';
import { isDeepStrictEqual } from 'node:util';

type StoredRecord = WithId<Revisioned>;

/** The revision that the caller saw, or null if they are creating the record. Undefined skips the check. */
type ExpectedRevision = number | null | undefined;

export function hasFieldValues(stored: object, fields: object): boolean {
  return Object.entries(fields).every(([name, value]) => isDeepStrictEqual(Reflect.get(stored, name), value));
}

/** Throws `edit_conflict`, with the stored values of `fieldNames`, unless `stored` is at `expectedRevision`. */
export function assertRevision(
  stored: StoredRecord | null,
  expectedRevision: ExpectedRevision,
  fieldNames: string[] = [],
): void {
  const revision = stored && getRevision(stored);
  if (expectedRevision === undefined || expectedRevision === revision) return;
  if (!stored) throw new EditConflictError(null, `the record of expectedRevision=${expectedRevision} does not exist`);
  const storedFields = Object.fromEntries(fieldNames.map((name) => [name, Reflect.get(stored, name)]));
  throw new EditConflictError(
    serializeFields({ ...storedFields, revision }),
    `id=${stored.id} has revision=${revision}, not expectedRevision=${expectedRevision}`,
  );
}

/**
 * Returns `fields` with the `revision` to write. Every write to an editable field goes through here.
 * Throws `edit_conflict` for a stale `expectedRevision`, unless `stored` already has these values, as after a lost
 * response. The refusal discloses the stored values of `fields`, so authorize the caller first.
 */
export function reviseFields<const Fields extends object>(
  stored: StoredRecord | null,
  fields: Fields,
  expectedRevision?: ExpectedRevision,
): Fields & Revisioned {
  if (stored && hasFieldValues(stored, fields)) {
    return stored.revision ? { ...fields, revision: stored.revision } : fields;
  }
  assertRevision(stored, expectedRevision, Object.keys(fields));
  return stored ? { ...fields, revision: getRevision(stored) + 1 } : fields;
}
