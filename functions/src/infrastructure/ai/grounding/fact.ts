/** One checkable statement, reduced to keys that do not depend on notation, such as `time:1020` or `riyal:65`. */
export interface Fact {
  /** The keys that this fact supports when it occurs in a source. */
  providedKeys: string[];
  /** In a reply, a source must provide one of these. Null when the words may be an idiom and are not checked. */
  acceptedKeys: string[] | null;
}

export function createExactFact(key: string): Fact {
  return { providedKeys: [key], acceptedKeys: [key] };
}
