import { addLocalDays, getWeekday, normalizeText } from '@tafaddal/domain';
import type { ModelPlan } from '@tafaddal/functions/src/features/auto-reply/reply-plan';
import type { ChatMessage } from './chat-message';
import { parseDraftRequest } from './draft-request';
import { extractSearchTerms, hasGreeting } from './search-terms';

/** One line of the prompt's sources. */
interface Source {
  type: 'business' | 'datedHours' | 'passage' | 'faq' | 'item';
  id: string;
  index: number;
  name?: string;
  question?: string;
  answer?: string;
  text?: string;
}

interface CustomerRequest {
  sources: Source[];
  currentTopicSourceIds: string[];
  localTime: string;
}

const MIN_TERM_COVERAGE = 0.5;
const QUESTION_SEPARATOR = /[\n؟?]| و(?=(?:هل|كم|بكم|قديش|وين|اين|متي|امتي|عندكم) )/;
const URGENT = /نزيف|ورم|اختناق|تسمم|bleeding|emergency/;
const NEEDS_PERSON =
  /موظف(?!ات|ه)|شكوي|اشتكي|احجز|اطلب|طلبي|موعدي|الغي|الغاء|وجع|يوجع|(^| )الم( |$)|تجاهل|ignore|complain|cancel|book|my order|pain/;
const WITHDRAWAL = /الغي|الغاء|كنسل|بطلت|cancel/;
const WEEKDAYS = ['الاحد', 'الاثنين', 'الثلاثاء', 'الاربعاء', 'الخميس', 'الجمعه', 'السبت'];

/** A plan that chooses nothing but `choices`. */
export function createModelPlan(choices: Partial<ModelPlan> = {}): ModelPlan {
  return {
    faqIds: [],
    infoIndexes: [],
    prices: [],
    hours: 'none',
    courtesy: 'none',
    handover: 'none',
    draft: { items: [], date: '', time: '', fulfillment: 'unknown' },
    ...choices,
  };
}

function scoreSource({ name, question = name, text, answer = text }: Source, terms: string[]): number {
  const [titleTerms, bodyTerms] = [extractSearchTerms(question ?? ''), extractSearchTerms(answer ?? '')];
  const getWeight = (term: string): number => (titleTerms.has(term) ? 2 : Number(bodyTerms.has(term)));
  // Every product has a price, so that term alone identifies no source.
  const subjectTerms = terms.filter((term) => term !== 'price');
  const coverage = subjectTerms.filter(getWeight).length / subjectTerms.length;
  return coverage >= MIN_TERM_COVERAGE ? terms.reduce((sum, term) => sum + getWeight(term), 0) : 0;
}

function findBestSource(sources: Source[], type: Source['type'], terms: string[]): Source | undefined {
  return sources
    .filter((source) => source.type === type)
    .map((source) => ({ source, score: scoreSource(source, terms) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)[0]?.source;
}

function chooseHours(question: string, localTime: string): string {
  const today = localTime.split(' ')[1] ?? '';
  const weekday = WEEKDAYS.findIndex((name) => question.includes(name));
  if (weekday !== -1) return addLocalDays(today, (weekday - getWeekday(today) + 7) % 7);
  if (/بكر[هةا]|غدا|tomorrow/.test(question)) return addLocalDays(today, 1);
  return /الان|الحين|هسا|هلق|دلوقتي|اليوم|now|today/.test(question) ? 'now' : 'week';
}

function chooseCourtesy(message: string): ModelPlan['courtesy'] {
  const text = normalizeText(message);
  if (text.includes('سلام عليكم')) return 'salam';
  if (/شكرا|مشكور|تمام|thank/.test(text)) return 'thanks';
  return hasGreeting(message) ? 'greeting' : 'none';
}

/** Adds the answer to one normalized question to `plan`. */
function planAnswer(
  plan: ModelPlan,
  question: string,
  { sources, currentTopicSourceIds, localTime }: CustomerRequest,
): void {
  const terms = [...extractSearchTerms(question)].filter((term) => !/^\d+$/.test(term));
  if (terms.length === 0) return;
  const hours = terms.includes('hours') ? chooseHours(question, localTime) : 'none';
  const itemTerms = terms.includes('price') ? terms.filter((term) => term !== 'كيلو') : [];
  const source =
    terms.join() === 'price'
      ? sources.find(({ id }) => currentTopicSourceIds.includes(id))
      : (findBestSource(sources, 'item', itemTerms) ??
        findBestSource(sources, 'faq', terms) ??
        findBestSource(sources, 'passage', terms) ??
        findBestSource(sources, 'item', terms));

  if (hours !== 'none' && (hours !== 'week' || source?.type !== 'faq')) plan.hours = hours;
  else if (source?.type === 'faq') plan.faqIds.push(source.id);
  else if (source?.type === 'passage') plan.infoIndexes.push(source.index);
  else if (source) plan.prices.push({ id: source.id, qty: Number(/\d+(\.\d+)?/.exec(question)?.[0] ?? 0) });
  // An ad's headline, which precedes the question, may have chosen the source already.
  else if (terms.join() !== 'price' || plan.faqIds.length + plan.prices.length === 0) plan.handover = 'no_answer';
}

/** A deterministic stand-in for a language model: a keyword search over the prompt's sources, for each question. */
export function answerCustomer([systemMessage, userMessage]: ChatMessage[]): ModelPlan {
  if (!systemMessage || !userMessage) throw new Error('messages must hold a system message and a user message');
  const { message, ...context } = JSON.parse(userMessage.content);
  const sourceLines = systemMessage.content.split('\n').filter((line) => line.startsWith('{"type":'));
  const request = { ...context, sources: sourceLines.map((line) => JSON.parse(line)) };
  const questions = (message as string).split('\n').flatMap((line) => normalizeText(line).split(QUESTION_SEPARATOR));

  const plan = createModelPlan({ courtesy: chooseCourtesy(message) });
  if (questions.some((question) => URGENT.test(question))) return { ...plan, handover: 'urgent' };
  if (request.currentDraft && questions.some((question) => WITHDRAWAL.test(question))) {
    return { ...plan, withdrawsDraft: true, handover: 'needs_person' };
  }
  const catalog = request.sources.filter(({ type }: Source) => type === 'item');
  const draft = parseDraftRequest(message, { ...request, catalog, today: request.localTime.split(' ')[1] });
  if (draft) return { ...plan, draft, handover: 'needs_person' };
  const answerableQuestions = questions.filter((question) => !NEEDS_PERSON.test(question));
  for (const question of answerableQuestions) planAnswer(plan, question, request);
  return answerableQuestions.length < questions.length ? { ...plan, handover: 'needs_person' } : plan;
}
