import type { Channel, HistoryImport } from '@tafaddal/domain';
import { CHANNELS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineTask, enqueueTask } from '@server/infrastructure/tasks/task';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { readProviderConnection } from '@server/shared/channel-routes';

const REQUEST_HISTORY = defineTask<{ channelId: string }>('requestHistory');

/** Returns the channel's new `historyImport`. A reconnection fills the gap since a completed import silently. */
export function startHistoryImport(
  context: ProjectTransaction,
  channelId: string,
  existingChannel: Channel | null,
): HistoryImport {
  enqueueTask(context, REQUEST_HISTORY, { channelId });
  const previousImport = existingChannel?.historyImport;
  return previousImport?.state === 'completed'
    ? previousImport
    : { state: 'importing', percent: 0, startedAt: context.now };
}

/** `getChanges` returns null to change nothing. A completed import is final, and a disconnected channel imports nothing. */
export function updateHistoryImport(
  channelRef: DocumentRef<Channel>,
  getChanges: (historyImport: HistoryImport) => Partial<HistoryImport> | null,
): Promise<void> {
  return channelRef.firestore.runTransaction(async (transaction) => {
    const channel = await readDocument(channelRef, transaction);
    const historyImport = channel?.connected && channel.historyImport;
    const changes = historyImport && historyImport.state !== 'completed' && getChanges(historyImport);
    if (changes) transaction.update(channelRef, { historyImport: { ...historyImport, ...changes } });
  });
}

export const requestHistory = defineTaskHandler(REQUEST_HISTORY, async (context) => {
  const channel = await readDocument(getDocumentRef(context.projectRef, CHANNELS, context.payload.channelId));
  const connection = channel && (await readProviderConnection(context, channel));
  if (!connection || (await connection.adapter.requestHistory?.(connection.credentials))) return;
  await updateHistoryImport(channel.ref, ({ state, percent }) =>
    state === 'importing' && percent === 0 ? { state: 'failed' } : null,
  );
});
