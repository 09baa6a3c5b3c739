import { LIMITS } from '@tafaddal/domain';
import * as z from 'zod';
import type { ReplyDraft } from '@server/infrastructure/ai/customer-turn';
import { isReplyGrounded } from '@server/infrastructure/ai/grounding/reply-grounding';
import { restorePersonalData, type Placeholders } from '@server/infrastructure/ai/redaction/personal-data';
import { GREETING } from './fixed-replies';
import type { Knowledge } from './knowledge';

export const modelReplySchema = z.object({
  decision: z.enum(['answer', 'greeting', 'handover']),
  reply: z.string(),
  sourceIds: z.array(z.string()),
});

export type ModelReply = z.infer<typeof modelReplySchema>;

export function verifyReply(output: ModelReply, knowledge: Knowledge, placeholders: Placeholders): ReplyDraft {
  if (output.decision === 'greeting') return { type: 'answer', text: GREETING, sourceIds: [] };
  if (output.decision === 'handover') {
    return { type: 'handover', reason: output.reply === 'needs_person' ? 'needs_person' : 'no_answer' };
  }

  // Restored first, so that a number which the customer typed cannot come back as the business's own.
  const text = restorePersonalData(output.reply, placeholders).trim();
  const sourceIds = [...new Set(output.sourceIds)];
  const sourceTexts = sourceIds.map((sourceId) => knowledge.sourceTextsById.get(sourceId));
  const isVerified =
    text.length <= LIMITS.messageTextLength &&
    sourceTexts.length > 0 &&
    sourceTexts.every((sourceText) => sourceText !== undefined) &&
    isReplyGrounded(text, sourceTexts);
  return isVerified ? { type: 'answer', text, sourceIds } : { type: 'handover', reason: 'unverified_answer' };
}
