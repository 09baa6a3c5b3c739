/** JSON can escape an unpaired surrogate, such as half of a truncated emoji, which Firestore refuses to store. */
export function parseWellFormedJson(text: string): unknown {
  return JSON.parse(text, (_key, value: unknown) => (typeof value === 'string' ? value.toWellFormed() : value));
}
