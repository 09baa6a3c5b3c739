import isEqual from 'fast-deep-equal';

export interface MergeRule<Value> {
  /** Merges a list by groups of items with one key, such as a permission or a weekday, and not as one value. */
  getItemKey?: (item: Value extends readonly (infer Item)[] ? Item : never) => unknown;
  /** Reports a colleague's change as a conflict even if the user did not edit this field. */
  requiresReview?: boolean;
}

interface Versions<Value> {
  /** What the user started from. */
  base: Value;
  edited: Value;
  stored: Value;
}

interface MergeOptions<Values> {
  rules: { [Name in keyof Values]?: MergeRule<Values[Name]> | null };
  /** Submissions that got no response. A stored value that equals one of them is the user's own. */
  unconfirmed?: Values[];
  /** Converts values for comparison, so that untrimmed text equals its stored form. */
  normalize?: (values: Values) => Record<keyof Values, unknown>;
}

/** Null if both versions changed `base`, and differently. */
function selectVersion({ base, edited, stored }: Versions<unknown>): 'edited' | 'stored' | null {
  if (isEqual(stored, base) || isEqual(stored, edited)) return 'edited';
  return isEqual(edited, base) ? 'stored' : null;
}

function mapVersions<From, To>({ base, edited, stored }: Versions<From>, convert: (value: From) => To): Versions<To> {
  return { base: convert(base), edited: convert(edited), stored: convert(stored) };
}

function mergeField(
  versions: Versions<unknown>,
  normalized: Versions<unknown>,
  getItemKey: ((item: never) => unknown) | undefined,
): { value: unknown; hasConflict: boolean } {
  const version = selectVersion(normalized);
  if (version || !getItemKey || !Object.values(versions).every(Array.isArray)) {
    return { value: versions[version ?? 'edited'], hasConflict: !version };
  }
  const lists = versions as Versions<never[]>;
  const groups = [...new Set([...lists.stored, ...lists.edited].map(getItemKey))].map((key) => {
    const group = mapVersions(lists, (items) => items.filter((item) => getItemKey(item) === key));
    return mergeField(group, group, undefined);
  });
  return { value: groups.flatMap(({ value }) => value), hasConflict: groups.some(({ hasConflict }) => hasConflict) };
}

/** A three-way merge. `updates` holds the values to apply to `edited`; in a conflict, the user's value stays. */
export function mergeEdits<Values extends object>(
  versions: Versions<Values>,
  { rules, unconfirmed = [], normalize = (values) => values }: MergeOptions<Values>,
): { updates: Partial<Values>; conflictNames: (keyof Values)[] } {
  const normalizedVersions = mapVersions(versions, normalize);
  const submissions = unconfirmed.map(normalize);
  const updates: Partial<Values> = {};
  const conflictNames: (keyof Values)[] = [];
  for (const name of Object.keys(versions.edited) as (keyof Values)[]) {
    const normalized = mapVersions(normalizedVersions, (values) => values[name]);
    if (submissions.some((submission) => isEqual(submission[name], normalized.stored))) continue;
    const field = mapVersions(versions, (values) => values[name]);
    const { value, hasConflict } = mergeField(field, normalized, rules[name]?.getItemKey);
    const isUpdated = value !== field.edited;
    if (isUpdated) updates[name] = value as Values[keyof Values];
    if (hasConflict || (isUpdated && rules[name]?.requiresReview)) conflictNames.push(name);
  }
  return { updates, conflictNames };
}
