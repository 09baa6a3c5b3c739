/** A `JSON.parse` reviver. Release 1 stored the `files` of a draft or a queued send as `photos`. */
export function reviveStoredMessage(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || !('photos' in value)) return value;
  const { photos, ...message } = value;
  return { ...message, files: photos };
}
