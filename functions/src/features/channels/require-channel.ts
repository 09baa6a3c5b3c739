import { OperationError, type Channel } from '@tafaddal/domain';
import { CHANNELS } from '../../infrastructure/firestore/collections';
import { requireDocument, type Stored } from '../../infrastructure/firestore/read';
import { getDocumentRef } from '../../infrastructure/firestore/references';
import type { MemberRead } from '../../infrastructure/operations/context';

export function requireChannel({ project, transaction }: MemberRead, channelId: string): Promise<Stored<Channel>> {
  return requireDocument(getDocumentRef(project.ref, CHANNELS, channelId), transaction);
}

export function assertChannelConnected({ id, connected }: Stored<Channel>): void {
  if (!connected) throw new OperationError('channel_disconnected', `channelId=${id} is disconnected`);
}
