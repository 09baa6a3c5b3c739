import { LIMITS } from '../limits';

/** The unchanged characters that an excerpt keeps before the first difference. */
const CONTEXT_LENGTH = 40;

export type AuditField =
  | 'name'
  | 'timezone'
  | 'currency'
  | 'waitThresholdMin'
  | 'urgentReply'
  | 'hours'
  | 'hoursExceptions'
  | 'businessInfo'
  | 'translation'
  | 'question'
  | 'answer'
  | 'shortcut'
  | 'text'
  | 'file'
  | 'price'
  | 'unit'
  | 'soldByWeight'
  | 'durationMin'
  | 'available'
  | 'addedCount'
  | 'updatedCount';

/** Null stands for no value. */
export type AuditValue = string | number | boolean | null;

export type AuditValues = Partial<Record<AuditField, AuditValue>>;

export interface AuditChange {
  field: AuditField;
  /** Names the record, in an event that changes several. */
  label?: string;
  /** The weekday of a change to `hours`. */
  day?: number;
  before: AuditValue;
  after: AuditValue;
}

/** `before` is null for a new record, and `after` for a deleted one. */
export function listAuditChanges(before: AuditValues | null, after: AuditValues | null): AuditChange[] {
  const getValue = (values: AuditValues | null, field: AuditField): AuditValue =>
    values?.[field] === '' ? null : (values?.[field] ?? null);
  return (Object.keys({ ...before, ...after }) as AuditField[])
    .map((field) => ({ field, before: getValue(before, field), after: getValue(after, field) }))
    .filter((change) => change.before !== change.after);
}

/** At most `LIMITS.auditTextLength` code points from `startIndex`, with an ellipsis at each cut. */
export function createAuditExcerpt(text: string, startIndex = 0): string {
  const characters = [...text];
  const endIndex = startIndex + LIMITS.auditTextLength;
  const excerpt = characters.slice(startIndex, endIndex).join('');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < characters.length ? '…' : ''}`;
}

/** Returns the texts unchanged if they differ only in the order or repetition of lines. */
function omitSharedLines(before: string, after: string): [string, string] {
  const omitLines = (text: string, other: string): string => {
    const otherLines = new Set(other.split('\n'));
    return text
      .split('\n')
      .filter((line) => !otherLines.has(line))
      .join('\n');
  };
  const [removed, added] = [omitLines(before, after), omitLines(after, before)];
  return removed || added ? [removed, added] : [before, after];
}

/** Reduces long texts to excerpts that show their first difference. */
export function truncateAuditChange(change: AuditChange): AuditChange {
  const isLong = (value: AuditValue): boolean => typeof value === 'string' && value.length > LIMITS.auditTextLength;
  if (!isLong(change.before) && !isLong(change.after)) return change;
  const [before, after] = omitSharedLines(String(change.before ?? ''), String(change.after ?? ''));
  const afterCharacters = [...after];
  const differenceIndex = [...before, null].findIndex((character, index) => character !== afterCharacters[index]);
  const startIndex = isLong(before) || isLong(after) ? Math.max(0, differenceIndex - CONTEXT_LENGTH) : 0;
  return {
    ...change,
    before: createAuditExcerpt(before, startIndex) || null,
    after: createAuditExcerpt(after, startIndex) || null,
  };
}
