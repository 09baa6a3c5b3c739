import { normalizeText } from '../text/normalize';

export function isReplyGrounded(reply: string, sourceTexts: readonly string[]): boolean {
  const sourceNumbers = new Set(normalizeText(sourceTexts.join(' ')).match(/\d+/g));
  return /[ء-ي]/.test(reply) && (normalizeText(reply).match(/\d+/g) ?? []).every((value) => sourceNumbers.has(value));
}
