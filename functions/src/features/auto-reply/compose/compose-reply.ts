import { BUSINESS_INFO_SOURCE_ID, type HandoverReason, type Message } from '@tafaddal/domain';
import { createHashedId } from '@server/infrastructure/hash';
import type { ReplyPlan } from '../reply-plan';
import { composeAnswer, type ReplyData } from './compose-answer';
import { getCourtesyLine, getHoldingLine } from './fixed-replies';

interface ReplyHistory {
  previousAnswerHash?: string | null;
  /** Set if the conversation is in `waiting` already. */
  waiting?: { reason: HandoverReason | null };
  /** How long staff can still write to the customer. Unlimited by default. */
  replyWindowMs?: number;
}

interface ComposedReply {
  /** Its `text` is empty if there is nothing to send. */
  message: Required<Pick<Message, 'text' | 'boldLines' | 'sources' | 'sourceFaqIds' | 'handoverReason'>>;
  /** `message` has it too, but only together with a holding line. */
  handoverReason: HandoverReason | null;
  /** Identifies the answer without its courtesy and holding line. Null if nothing was answered. */
  answerHash: string | null;
}

/** The only code that writes an assistant message. It uses the business's data and fixed phrases, and no model text. */
export function composeReply(
  plan: ReplyPlan,
  data: ReplyData,
  { previousAnswerHash, waiting, replyWindowMs }: ReplyHistory = {},
): ComposedReply {
  const answer = composeAnswer(plan, data);
  const answerHash = answer.parts.length > 0 ? createHashedId(...answer.parts.map(({ text }) => text)) : null;
  const isRepeated = answerHash !== null && answerHash === previousAnswerHash;
  const parts = isRepeated ? [] : answer.parts;
  const handoverReason = plan.handoverReason ?? answer.failureReason ?? (isRepeated ? 'no_answer' : null);

  const texts = parts.map(({ text }) => text);
  const isNewHandover = !waiting || (handoverReason === 'urgent' && waiting.reason !== 'urgent');
  if (handoverReason && isNewHandover) {
    texts.push(
      getHoldingLine(data.project, handoverReason, data.now, { hasDraft: plan.draft !== null, replyWindowMs }),
    );
  }
  if (texts.length > 0 || !handoverReason) {
    texts.unshift(getCourtesyLine(plan.courtesy, { isWholeReply: texts.length === 0 }));
  }

  const citedSources = parts.flatMap((part) => part.sources);
  const sources = [...new Map(citedSources.map((source) => [`${source.type} ${source.id}`, source])).values()];
  return {
    message: {
      text: texts.filter(Boolean).join('\n\n'),
      boldLines: parts.flatMap(({ heading = '' }) => heading.split('\n')).filter((line) => line.trim()),
      sources,
      sourceFaqIds: [...new Set(sources.map(({ type, id }) => (type === 'faq' ? id : BUSINESS_INFO_SOURCE_ID)))],
      handoverReason: isNewHandover ? handoverReason : null,
    },
    handoverReason,
    answerHash,
  };
}
