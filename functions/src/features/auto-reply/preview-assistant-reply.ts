import { translateSources } from '@server/features/knowledge/translate-sources';
import { requireDocument } from '@server/infrastructure/firestore/read';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { composeReply } from './compose/compose-reply';
import { loadKnowledge } from './load-knowledge';
import { planReply } from './plan-reply';
import { readReplySources } from './read-reply-data';
import { getDraftPlan } from './reply-plan';
import { REPLY_TIMEOUT_MS } from './reply-timing';

export const previewAssistantReply = defineProcedure('previewAssistantReply', async (context) => {
  const { input, project, caller, now } = context;
  const aiGateway = context.aiGateway.limitDuration(REPLY_TIMEOUT_MS);
  const request = planReply({ project, knowledge: await loadKnowledge(project), now }, { texts: [input.text] });
  const plan = getDraftPlan(
    await aiGateway.draftPreviewReply({ projectId: project.id, userId: caller.userId }, request),
  );
  await translateSources({ aiGateway, projectRef: project.ref }, plan.foreignSources);
  const currentProject = await requireDocument(project.ref);
  const data = { ...(await readReplySources(currentProject, plan)), project: currentProject, now };
  const { text, boldLines, sources, sourceFaqIds, handoverReason } = composeReply(plan, data).message;
  const isOnlyHoldingLine = handoverReason && handoverReason !== 'urgent' && sourceFaqIds.length === 0;
  return {
    ...(!isOnlyHoldingLine && { reply: text, boldLines, sources }),
    ...(handoverReason && { handoverReason }),
    sourceFaqIds,
  };
});
