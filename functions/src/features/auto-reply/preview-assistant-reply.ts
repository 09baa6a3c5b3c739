import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { loadKnowledge } from './load-knowledge';
import { planReply } from './plan-reply';

export const previewAssistantReply = defineProcedure('previewAssistantReply', async (context) => {
  const { aiGateway, input, project, caller, now } = context;
  const plan = planReply({ project, knowledge: await loadKnowledge(project), now }, { texts: [input.text] });
  const draft = await aiGateway.draftPreviewReply({ projectId: project.id, userId: caller.userId }, plan);
  return draft.type === 'answer'
    ? { reply: draft.text, sourceFaqIds: draft.sourceIds }
    : { handoverReason: draft.reason, sourceFaqIds: [] };
});
