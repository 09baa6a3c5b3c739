import { findFirstLink } from '@tafaddal/domain';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineTask, enqueueTask } from '@server/infrastructure/tasks/task';

export const BUILD_LINK_PREVIEW = defineTask<{ conversationId: string; messageId: string }>('buildLinkPreview');

/** Does nothing if `text` has no link. */
export function enqueueLinkPreview(
  context: Pick<ProjectTransaction, 'transaction' | 'project' | 'now'>,
  { conversationId, messageId, text }: { conversationId: string; messageId: string; text: string },
): void {
  if (findFirstLink(text)) enqueueTask(context, BUILD_LINK_PREVIEW, { conversationId, messageId });
}
