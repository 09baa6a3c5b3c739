import { TZDate } from '@date-fns/tz';
import { isWithinBusinessHours, type Project } from '@tafaddal/domain';
import { format } from 'date-fns/format';
import type { ReplyPlan } from '@server/infrastructure/ai/customer-turn';
import { isHandoverRequest } from './handover/handover-request';
import type { Knowledge } from './knowledge';
import { modelReplySchema, verifyReply, type ModelReply } from './verify-reply';

interface Question {
  texts: string[];
  messageIds?: string[];
  topicSourceIds?: string[];
}

export function planReply(
  { project, knowledge, now }: { project: Pick<Project, 'hours' | 'timezone'>; knowledge: Knowledge; now: Date },
  { texts, messageIds = [], topicSourceIds = [] }: Question,
): ReplyPlan<ModelReply> {
  if (texts.some((text) => isHandoverRequest(text))) return { type: 'handover', reason: 'customer_request' };
  return {
    type: 'request',
    messageIds,
    prompt: {
      schemaName: 'customer_reply',
      schema: modelReplySchema,
      instructions: knowledge.instructions,
      context: {
        localTime: format(new TZDate(now, project.timezone), 'EEEE yyyy-MM-dd HH:mm'),
        isOpenNow: project.hours.length > 0 ? isWithinBusinessHours(now, project) : null,
        currentTopicSourceIds: topicSourceIds.filter((sourceId) => knowledge.sourceTextsById.has(sourceId)),
      },
      message: texts.join('\n'),
    },
    verifyOutput: (output, placeholders) => verifyReply(output, knowledge, placeholders),
  };
}
