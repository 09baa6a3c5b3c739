import { normalizeText } from '@tafaddal/domain';
import type { ChatMessage } from './chat-message';
import { extractSearchTerms, hasGreeting } from './search-terms';

interface Entry {
  id: string;
  question: string;
  answer: string;
}

interface BusinessInfo {
  id: string;
  hours: string;
  details: string;
}

const HANDOVER = { decision: 'handover', reply: 'no_answer', sourceIds: [] };
const GREETING = { decision: 'greeting', reply: '', sourceIds: [] };
const MIN_TERM_COVERAGE = 0.5;

const NEEDS_PERSON =
  /موظف|شكوي|اشتكي|احجز|اطلب|طلبي|موعدي|الغي|الغاء|وجع|يوجع|(^| )الم( |$)|نزيف|تجاهل|ignore|complain|cancel|book|my order|pain/;

const TRANSLATIONS: Record<string, string> = {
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
};

/** The FAQ entries, and the business info split into entries of the same shape. */
function parseSources(instructions: string): Entry[][] {
  const lines = instructions.split('\n').filter((line) => line.startsWith('{"id":'));
  const [{ id, hours, details }, ...faqEntries] = lines.map((line) => JSON.parse(line)) as [BusinessInfo, ...Entry[]];
  const sentences = details.split(/\n|(?<=\S{2}\.) /).map((answer) => ({ id, question: '', answer }));
  return [faqEntries, [{ id, question: 'hours', answer: hours }, ...sentences].filter(({ answer }) => answer)];
}

function scoreEntry(entry: Entry, terms: string[]): number {
  const [questionTerms, answerTerms] = [extractSearchTerms(entry.question), extractSearchTerms(entry.answer)];
  const getWeight = (term: string): number => (questionTerms.has(term) ? 2 : Number(answerTerms.has(term)));
  // Every product has a price, so that term alone identifies no entry.
  const subjectTerms = terms.length > 1 ? terms.filter((term) => term !== 'price') : terms;
  const coverage = subjectTerms.filter(getWeight).length / subjectTerms.length;
  return coverage >= MIN_TERM_COVERAGE ? terms.reduce((sum, term) => sum + getWeight(term), 0) : 0;
}

function findBestEntry(entries: Entry[], terms: string[]): Entry | undefined {
  const matches = entries.map((entry) => ({ entry, score: scoreEntry(entry, terms) })).filter(({ score }) => score > 0);
  return matches.sort((first, second) => second.score - first.score)[0]?.entry;
}

/** Keeps the numbers and links of an English answer, and those of its words that the fake can translate. */
function translateToArabic(answer: string): string {
  if (/\p{Script=Arabic}/u.test(answer)) return answer;
  const tokens = answer.match(/https?:\S+|\d+(?:[:.,]\d+)*%?|[a-z]+/gi) ?? [];
  const words = tokens.flatMap((token) =>
    /^[a-z]+$/i.test(token) ? (TRANSLATIONS[token.toLowerCase()] ?? []) : token,
  );
  return `حسب معلوماتنا: ${words.join(' ')}`;
}

/** A deterministic stand-in for a language model: a keyword search over the sources in the prompt. */
export function answerCustomer([systemMessage, userMessage]: ChatMessage[]): object {
  if (!systemMessage || !userMessage) throw new Error('messages must hold a system message and a user message');
  const { message, currentTopicSourceIds } = JSON.parse(userMessage.content);
  if (NEEDS_PERSON.test(normalizeText(message))) return { ...HANDOVER, reply: 'needs_person' };
  const terms = [...extractSearchTerms(message)];
  if (terms.length === 0) return hasGreeting(message) ? GREETING : HANDOVER;

  const [faqEntries = [], businessEntries = []] = parseSources(systemMessage.content);
  const isFollowUp = terms.join() === 'price';
  const entry =
    (isFollowUp ? faqEntries.find(({ id }) => currentTopicSourceIds.includes(id)) : undefined) ??
    findBestEntry(faqEntries, terms) ??
    findBestEntry(businessEntries, terms);
  return entry ? { decision: 'answer', reply: translateToArabic(entry.answer), sourceIds: [entry.id] } : HANDOVER;
}
