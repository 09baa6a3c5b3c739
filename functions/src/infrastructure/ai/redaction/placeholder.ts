export type PlaceholderKind = 'NUMBER' | 'EMAIL';

export const PLACEHOLDER = /\[(?:NUMBER|EMAIL)_\d{1,6}\]/g;

export function formatPlaceholder(kind: PlaceholderKind, index: number): string {
  return `[${kind}_${index}]`;
}
