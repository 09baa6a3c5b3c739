import { normalizeText } from '@tafaddal/domain';

/** Patterns are regular expressions over whole words in the spelling of `normalizeText`. */
export interface PhraseReader {
  hasPhrase(pattern: string): boolean;
  /** Removes the first match and returns its capture groups. */
  takePhrase(pattern: string): (string | undefined)[] | null;
  /** Removes the first of `patterns` that matches, and returns its key. */
  takeKey<Key extends string>(patterns: Partial<Record<Key, string>>): Key | null;
  /** Returns `phrase` as the member spelled it. */
  restoreSpelling(phrase: string): string;
  getRemainingText(): string;
}

export function createPhraseReader(text: string): PhraseReader {
  const typedWords = text
    .replace(/['’]s(?!\p{L})/giu, '')
    .replace(/([ap])\.m\b/gi, '$1m')
    .split(/(?:[\s?؟!.,،#"“”«»()]|:(?!\p{Nd}))+/u)
    .filter((word) => normalizeText(word));
  const spellings = new Map(typedWords.map((word) => [normalizeText(word), word]));
  let remainingText = typedWords.map(normalizeText).join(' ');
  const compilePattern = (pattern: string): RegExp => new RegExp(`(?:^| )(?:${pattern})(?= |$)`, 'u');

  function takePhrase(pattern: string): (string | undefined)[] | null {
    const expression = compilePattern(pattern);
    const match = expression.exec(remainingText);
    remainingText = remainingText.replace(expression, '').trim();
    return match && match.slice(1);
  }

  return {
    takePhrase,
    hasPhrase: (pattern) => compilePattern(pattern).test(remainingText),
    takeKey: <Key extends string>(patterns: Partial<Record<Key, string>>) =>
      (Object.entries(patterns) as [Key, string][]).find(([, pattern]) => takePhrase(pattern))?.[0] ?? null,
    restoreSpelling: (phrase) => phrase.replace(/\S+/g, (word) => spellings.get(word) ?? word),
    getRemainingText: () => remainingText,
  };
}
