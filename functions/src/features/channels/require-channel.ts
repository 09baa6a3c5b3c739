import { OperationError, type Channel } from '@tafaddal/domain';
import { CHANNELS } from '@server/infrastructure/firestore/collections';
import { requireDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberRead } from '@server/infrastructure/operations/context';

export function requireChannel({ project, transaction }: MemberRead, channelId: string): Promise<Stored<Channel>> {
  return requireDocument(getDocumentRef(project.ref, CHANNELS, channelId), transaction);
}

export function assertChannelConnected({ id, connected }: Stored<Channel>): void {
  if (!connected) throw new OperationError('channel_disconnected', `channelId=${id} is disconnected`);
}
