import { LIMITS } from '../limits';
import { truncateText } from '../text/normalize';
import type { TranslatableText } from './translation';

/** `translation` is null if the AI service's translation was rejected. */
export interface PassageTranslation {
  passage: string;
  translation: string | null;
}

interface BusinessInfo {
  businessInfo: string;
  passageTranslations?: PassageTranslation[];
}

/**
 * Each matches the longest prefix that ends at a boundary: a line end, a sentence end, or a word end. A period after a
 * single letter or digit, as in «د. سارة», «ر.س.» or a list's «1.», ends no sentence.
 */
const PREFIX_PATTERNS = [/^[^]+(?=\n)/, /^[^]*(?:[^\s.]{2}\.|[!?؟])(?=\s)/, /^[^]+(?=\s)/];

function splitParagraph(paragraph: string): string[] {
  if (paragraph.length <= LIMITS.passageLength) return paragraph ? [paragraph] : [];
  const searchedText = paragraph.slice(0, LIMITS.passageLength + 1);
  const prefix =
    PREFIX_PATTERNS.map((pattern) => pattern.exec(searchedText)?.[0]).find(Boolean) ??
    truncateText(paragraph, LIMITS.passageLength);
  return [prefix.trim(), ...splitParagraph(paragraph.slice(prefix.length).trim())];
}

/** Splits the business info into the units that the assistant sends whole. */
export function splitPassages(businessInfo: string): string[] {
  return businessInfo.split(/\n[\s\u200E\u200F]*\n/).flatMap((paragraph) => splitParagraph(paragraph.trim()));
}

/** Each passage in the shape of an FAQ entry without a question. */
export function listPassages({ businessInfo, passageTranslations = [] }: BusinessInfo): TranslatableText[] {
  const translationsByPassage = new Map(passageTranslations.map(({ passage, translation }) => [passage, translation]));
  return splitPassages(businessInfo).map((passage) => {
    const answer = translationsByPassage.get(passage);
    return {
      question: '',
      answer: passage,
      translation: typeof answer === 'string' ? { question: '', answer } : answer,
    };
  });
}

/** Applies `changes`, and drops the translations of passages that `businessInfo` no longer has. */
export function mergePassageTranslations(
  { businessInfo, passageTranslations = [] }: BusinessInfo,
  changes: PassageTranslation[] = [],
): PassageTranslation[] {
  const passages = new Set(splitPassages(businessInfo));
  const itemsByPassage = new Map([...passageTranslations, ...changes].map((item) => [item.passage, item]));
  return [...itemsByPassage.values()].filter(({ passage }) => passages.has(passage));
}
