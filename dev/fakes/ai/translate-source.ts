import { isForeignText, type SourceText } from '@tafaddal/domain';
import type { ChatMessage } from './chat-message';

const TRANSLATIONS = new Map(
  Object.entries({
    'opening hours': 'أوقات العمل',
    from: 'من',
    to: 'إلى',
    and: 'و',
    am: 'صباحاً',
    pm: 'مساءً',
    yes: 'نعم',
    no: 'لا',
    free: 'مجاناً',
    daily: 'يومياً',
    days: 'أيام',
    hours: 'ساعات',
    minutes: 'دقيقة',
    delivery: 'التوصيل',
    parking: 'المواقف',
  }),
);

/** Keeps the numbers, links and addresses of an English text, and those of its words that the fake can translate. */
function translateText(text: string): string {
  if (!isForeignText(text)) return text;
  const tokens = text.match(/https?:\S+|\S*@\S+|\d+(?:[:.,]\d+)*%?|opening hours|[a-z]+/gi) ?? [];
  const words = tokens.flatMap((token) =>
    /^[a-z ]+$/i.test(token) ? (TRANSLATIONS.get(token.toLowerCase()) ?? []) : token,
  );
  const hasTranslatedWord = tokens.some((token) => TRANSLATIONS.has(token.toLowerCase()));
  return (hasTranslatedWord ? words : ['نص مترجم', ...words]).join(' ') + (text.endsWith('?') ? '؟' : '');
}

export function translateSource([, userMessage]: ChatMessage[]): SourceText {
  const { question, answer } = JSON.parse(userMessage?.content ?? '');
  return { question: translateText(question), answer: translateText(answer) };
}
