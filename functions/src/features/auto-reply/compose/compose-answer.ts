import {
  getArabicText,
  listPassages,
  normalizeLine,
  truncateText,
  type CatalogItem,
  type HandoverReason,
  type Project,
  type ReplySource,
  type Schedule,
  type TranslatableText,
  type WithId,
} from '@tafaddal/domain';
import type { ReplyPlan } from '../reply-plan';
import { describeHours, describeHoursExceptions, mentionsHours } from './describe-hours';
import { describePrices } from './describe-prices';

const SOURCE_TITLE_LENGTH = 120;
const HOURS_SOURCE: ReplySource = { type: 'hours', id: 'hours', title: '' };

/** The current state of what a plan chose. A document that has been deleted is absent. */
export interface ReplyData {
  project: Schedule & Pick<Project, 'type' | 'currency' | 'businessInfo' | 'passageTranslations' | 'urgentReply'>;
  faqEntries: WithId<TranslatableText>[];
  catalogItems: WithId<Pick<CatalogItem, 'name' | 'unit' | 'price' | 'available'>>[];
  now: Date;
}

interface AnswerPart {
  text: string;
  heading?: string;
  sources: ReplySource[];
}

/** A part, or the reason why it cannot be written. */
type PartResult = AnswerPart | HandoverReason;

function composeText(type: 'faq' | 'info', id: string, source: TranslatableText | undefined): PartResult {
  if (!source) return 'no_answer';
  const arabicText = getArabicText(source);
  if (!arabicText) return source.translation === null ? 'unverified_answer' : 'ai_unavailable';
  const { question, answer } = arabicText;
  const title = truncateText(normalizeLine(source.question || source.answer), SOURCE_TITLE_LENGTH);
  return { text: question ? `${question}\n${answer}` : answer, heading: question, sources: [{ type, id, title }] };
}

function composePassages({ passageIndexes, promptPassages }: ReplyPlan, { project }: ReplyData): PartResult[] {
  const passages = passageIndexes.length > 0 ? listPassages(project) : [];
  return passageIndexes.map((promptIndex) => {
    // Since the request, the passage may have been moved, rewritten in place, or deleted.
    let index = passages.findIndex(({ answer }) => answer === promptPassages[promptIndex]);
    if (index === -1 && passages.length === promptPassages.length) index = promptIndex;
    return composeText('info', `info:${index + 1}`, passages[index]);
  });
}

function composePrices({ prices, hasOmittedPrices }: ReplyPlan, { project, catalogItems }: ReplyData): PartResult[] {
  if (prices.length === 0) return [];
  const items = prices.flatMap(({ id, qty }) => {
    const item = catalogItems.find((candidate) => candidate.id === id);
    return item ? { ...item, qty } : [];
  });
  if (items.length < prices.length) return ['no_answer'];
  const text = describePrices(items, project.currency, { hasTotal: !hasOmittedPrices });
  return [{ text, sources: items.map(({ id, name }) => ({ type: 'catalog', id, title: name })) }];
}

function composeHours({ hours }: ReplyPlan, { project, now }: ReplyData, textParts: PartResult[]): PartResult[] {
  if (hours === 'none') return [];
  const text = describeHours(hours, project, now);
  if (text) return [{ text, sources: [HOURS_SOURCE] }];
  // A business without hours may state them in a text that the plan chose too.
  return textParts.length > 0 ? [] : ['no_answer'];
}

/** Corrects the ordinary hours that `textParts` may state. A description of the week has the dated hours already. */
function composeHoursNotice(plan: ReplyPlan, { project, now }: ReplyData, textParts: PartResult[]): PartResult[] {
  const hasHoursText = textParts.some(
    (part) => typeof part !== 'string' && (plan.statesHours || plan.hours !== 'none' || mentionsHours(part.text)),
  );
  const text = hasHoursText && plan.hours !== 'week' && describeHoursExceptions(project, now);
  return text ? [{ text, sources: [HOURS_SOURCE] }] : [];
}

/** Writes the parts that `plan` chose. `failureReason` is set if one of them could not be written. */
export function composeAnswer(
  plan: ReplyPlan,
  data: ReplyData,
): { parts: AnswerPart[]; failureReason: HandoverReason | undefined } {
  const findEntry = (faqId: string): TranslatableText | undefined => data.faqEntries.find(({ id }) => id === faqId);
  const textParts = [...plan.faqIds.map((id) => composeText('faq', id, findEntry(id))), ...composePassages(plan, data)];
  const results = [
    ...textParts,
    ...composeHoursNotice(plan, data, textParts),
    ...composePrices(plan, data),
    ...composeHours(plan, data, textParts),
  ];
  return {
    parts: results.filter((result) => typeof result !== 'string'),
    failureReason: results.find((result) => typeof result === 'string'),
  };
}
