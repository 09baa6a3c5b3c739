export type Rewrite = [pattern: RegExp, replacement: string];

/** Applies each rewrite to the result of the previous one. */
export function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((current, [pattern, replacement]) => current.replace(pattern, replacement), text);
}
