/** A record id made by the app, so that a double tap or a retry saves the record once. It is unique, not secret. */
export function createId(): string {
  return Array.from({ length: 24 }, () => Math.floor(Math.random() * 36).toString(36)).join('');
}
