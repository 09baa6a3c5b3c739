import {
  createZonedDate,
  getLocalDate,
  hasHoursOnDate,
  isWithinBusinessHours,
  normalizeText,
  type DraftRequest,
  type Schedule,
} from '@tafaddal/domain';
import { format } from 'date-fns/format';
import type { ReplyStep } from '@server/infrastructure/ai/customer-turn';
import { isHandoverRequest } from './handover/handover-request';
import type { Knowledge } from './knowledge';
import { EMPTY_PLAN, modelPlanSchema, parseModelPlan, type ModelPlan, type ReplyPlan } from './reply-plan';

export interface Question {
  texts: string[];
  messageIds?: string[];
  adHeadline?: string;
  topicSourceIds?: string[];
  /** The model's own earlier output, without the prices and slots that the server added. */
  openDraft?: DraftRequest;
  /** Such as a photo or a location, which a person must look at. */
  hasUnreadableContent?: boolean;
  isPreviousAnswerAcknowledged?: boolean;
}

export function planReply(
  { project, knowledge, now }: { project: Schedule; knowledge: Knowledge; now: Date },
  question: Question,
): ReplyStep<ModelPlan, ReplyPlan> {
  const { texts, messageIds = [], adHeadline, topicSourceIds = [], isPreviousAnswerAcknowledged } = question;
  const today = getLocalDate(now, project.timezone);
  const faqQuestions = [...knowledge.faqEntriesById.values()].map((entry) => entry.question);
  const isOnlyHandoverRequest = isHandoverRequest(texts.join('\n'), faqQuestions);
  const hasHandoverRequest = isOnlyHandoverRequest || texts.some((text) => isHandoverRequest(text, faqQuestions));

  /** Adds the handover that the messages require whatever the model chose. */
  function completePlan(plan: ReplyPlan): ReplyPlan {
    let { handoverReason } = plan;
    if (question.hasUnreadableContent && (handoverReason ?? 'no_answer') === 'no_answer') {
      handoverReason = 'unsupported_content';
    }
    if (hasHandoverRequest && handoverReason !== 'urgent') handoverReason = 'customer_request';
    return { ...plan, handoverReason, isPreviousAnswerAcknowledged, revisesDraft: question.openDraft !== undefined };
  }

  if (texts.length === 0 || isOnlyHandoverRequest) {
    const courtesy = normalizeText(texts.join(' ')).includes('سلام عليكم') ? 'salam' : 'none';
    return { type: 'plan', plan: completePlan({ ...EMPTY_PLAN, courtesy }) };
  }
  return {
    type: 'request',
    messageIds,
    prompt: {
      schemaName: 'customer_reply',
      schema: modelPlanSchema,
      instructions: knowledge.instructions,
      context: {
        localTime: format(createZonedDate(now, project.timezone), 'EEEE yyyy-MM-dd HH:mm'),
        isOpenNow: hasHoursOnDate(today, project) ? isWithinBusinessHours(now, project) : null,
        currentTopicSourceIds: topicSourceIds,
        ...(question.openDraft && { currentDraft: question.openDraft }),
      },
      message: (adHeadline ? [adHeadline, ...texts] : texts).join('\n'),
    },
    parseOutput: (output) => completePlan(parseModelPlan(output, knowledge, today)),
  };
}
