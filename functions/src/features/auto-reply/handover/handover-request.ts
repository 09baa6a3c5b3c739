import { applyRewrites } from '@server/infrastructure/lexicon/rewrites';
import { classifyWords } from './classify-words';
import { REQUEST_PATTERNS, REWRITES } from './rules';

/**
 * Recognises a plain request for a person, or a rejection of the assistant, in Arabic dialects, Arabizi or English.
 * It prefers precision: a request that it misses still reaches the model, which can hand over too.
 */
export function isHandoverRequest(text: string): boolean {
  const sequence = applyRewrites(['boundary', ...classifyWords(text), 'boundary', ''].join(' '), REWRITES);
  return REQUEST_PATTERNS.some((pattern) => pattern.test(sequence));
}
