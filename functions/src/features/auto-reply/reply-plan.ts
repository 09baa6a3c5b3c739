import { isForeignText, LIMITS, type DraftRequest, type HandoverReason, type LocalDate } from '@tafaddal/domain';
import * as z from 'zod';
import type { SourceSelection } from '@server/features/knowledge/tasks';
import type { ReplyDraft } from '@server/infrastructure/ai/customer-turn';
import type { Knowledge } from './knowledge';

const MAX_QUANTITY = 100_000;

const createItemsSchema = (): z.ZodType<PlannedItem[]> => z.array(z.object({ id: z.string(), qty: z.number() }));

/** What the model returns. It has no nulls, unions or value constraints, so that every provider accepts it. */
export const modelPlanSchema = z.object({
  faqIds: z.array(z.string()),
  infoIndexes: z.array(z.number()),
  prices: createItemsSchema(),
  hours: z.string(),
  statesHours: z.boolean().optional(),
  courtesy: z.enum(['none', 'greeting', 'salam', 'thanks']),
  handover: z.enum(['none', 'customer_request', 'needs_person', 'no_answer', 'urgent']),
  draft: z.object({
    items: createItemsSchema(),
    date: z.string(),
    time: z.string(),
    fulfillment: z.enum(['unknown', 'pickup', 'delivery']),
  }),
  withdrawsDraft: z.boolean().optional(),
});

export type ModelPlan = z.infer<typeof modelPlanSchema>;

/** `qty` is 0 if the customer named no quantity. */
interface PlannedItem {
  id: string;
  qty: number;
}

/** A validated plan. Each of its strings is a known id, a date, a time or the business's own text. */
export interface ReplyPlan {
  faqIds: string[];
  /** Indexes, from 0, into `promptPassages`. */
  passageIndexes: number[];
  /** The passages as the model saw them. */
  promptPassages: string[];
  prices: PlannedItem[];
  /** Whether the model chose more prices than a reply holds, so that a total would be incomplete. */
  hasOmittedPrices: boolean;
  hours: 'none' | 'now' | 'week' | LocalDate;
  /** Whether the model found opening days or hours in a chosen entry or passage. */
  statesHours?: boolean;
  courtesy: ModelPlan['courtesy'];
  handoverReason: HandoverReason | null;
  /** The order or appointment that the customer asked for. */
  draft: DraftRequest | null;
  /** Whether the model was given an open draft. */
  revisesDraft?: boolean;
  /** The customer no longer wants the open draft, and asks for no other. */
  withdrawsDraft?: boolean;
  /** The chosen sources that are not written in Arabic. */
  foreignSources: SourceSelection;
  /** The customer sent a thumbs-up or a sticker, so the previous answer helped and may be given again. */
  isPreviousAnswerAcknowledged?: boolean;
}

/** Sends nothing. */
export const EMPTY_PLAN: ReplyPlan = {
  faqIds: [],
  passageIndexes: [],
  promptPassages: [],
  prices: [],
  hasOmittedPrices: false,
  hours: 'none',
  courtesy: 'none',
  handoverReason: null,
  draft: null,
  foreignSources: { faqEntryIds: [], passages: [] },
};

const quantitySchema = z.number().min(0).max(MAX_QUANTITY);
const dateSchema = z.iso.date();
const timeSchema = z.iso.time({ precision: -1 });

function isValidPlan(output: ModelPlan, knowledge: Knowledge, today: LocalDate): boolean {
  const { faqIds, infoIndexes, prices, hours, draft } = output;
  const isValidItem = ({ id, qty }: PlannedItem): boolean => {
    const item = knowledge.catalogItemsById.get(id);
    if (!item || !quantitySchema.safeParse(qty).success) return false;
    return Number(qty.toFixed(item.soldByWeight ? 3 : 0)) === qty;
  };
  return (
    faqIds.every((id) => knowledge.faqEntriesById.has(id)) &&
    infoIndexes.every((infoIndex) => knowledge.passages[infoIndex - 1] !== undefined) &&
    [...prices, ...draft.items].every(isValidItem) &&
    (['none', 'now', 'week'].includes(hours) || (dateSchema.safeParse(hours).success && hours >= today)) &&
    draft.items.length <= LIMITS.orderItemCount &&
    (draft.date === '' || dateSchema.safeParse(draft.date).success) &&
    (draft.time === '' || timeSchema.safeParse(draft.time).success)
  );
}

/** An unknown id, an invalid value or an empty plan is a handover. So is whatever exceeds the size of one reply. */
export function parseModelPlan(output: ModelPlan, knowledge: Knowledge, today: LocalDate): ReplyPlan {
  const { hours, statesHours, courtesy, draft } = output;
  const modelReason = output.handover === 'none' ? null : output.handover;
  if (!isValidPlan(output, knowledge, today)) return { ...EMPTY_PLAN, handoverReason: modelReason ?? 'no_answer' };

  const chosenFaqIds = [...new Set(output.faqIds)];
  const chosenIndexes = [...new Set(output.infoIndexes)].map((infoIndex) => infoIndex - 1);
  const faqIds = chosenFaqIds.slice(0, LIMITS.textsPerReply);
  const passageIndexes = chosenIndexes.slice(0, LIMITS.textsPerReply - faqIds.length);
  const textCount = chosenFaqIds.length + chosenIndexes.length;
  const chosenPrices = [...new Map(output.prices.map((item) => [`${item.qty} ${item.id}`, item])).values()];
  const hasOmittedPrices = chosenPrices.length > LIMITS.pricesPerReply;

  let handoverReason: HandoverReason | null = modelReason;
  const hasDraft = draft.items.length > 0 || draft.date !== '' || draft.time !== '';
  if (hasDraft || hasOmittedPrices || textCount > LIMITS.textsPerReply) handoverReason ??= 'needs_person';
  if (textCount + chosenPrices.length === 0 && hours === 'none' && courtesy === 'none') handoverReason ??= 'no_answer';
  return {
    faqIds,
    passageIndexes,
    promptPassages: knowledge.passages,
    prices: chosenPrices.slice(0, LIMITS.pricesPerReply),
    hasOmittedPrices,
    hours,
    statesHours,
    courtesy,
    handoverReason,
    draft: hasDraft ? draft : null,
    withdrawsDraft: !hasDraft && output.withdrawsDraft,
    foreignSources: {
      faqEntryIds: faqIds.filter((id) => knowledge.faqEntriesById.get(id)?.isForeign),
      passages: passageIndexes.flatMap((index) => knowledge.passages[index] ?? []).filter(isForeignText),
    },
  };
}

export function getDraftPlan(draft: ReplyDraft<ReplyPlan>): ReplyPlan {
  return draft.type === 'plan' ? draft.plan : { ...EMPTY_PLAN, handoverReason: draft.reason };
}
