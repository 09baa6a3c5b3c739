import type { Dependencies } from '@server/infrastructure/dependencies';
import { getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument, readDocuments } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { CHANNEL_ROUTES, getChannelRef, isBeforeConnection } from '@server/shared/channel-routes';
import { removeConnection } from '../disconnect-channel';

const META_ACTOR = { actorUserId: '', actor: { name: 'Meta', email: '' } };

/** Disconnects the channels that `metaUserId` had connected by `revokedAt`, which deletes that id and its tokens. */
export function revokeLogin({ db, clock }: Dependencies, metaUserId: string, revokedAt: Date): Promise<void> {
  return processDocuments(getCollection(db, CHANNEL_ROUTES).where('metaUserId', '==', metaUserId), ({ ref }) =>
    db.runTransaction(async (transaction) => {
      const route = await readDocument(ref, transaction);
      if (route?.metaUserId !== metaUserId || isBeforeConnection(route, revokedAt)) return;
      const channelRef = getChannelRef(db, route);
      const [project, channel] = await readDocuments([getParentProjectRef(channelRef), channelRef], transaction);
      if (!project || !channel) return;
      await removeConnection({ transaction, project, now: clock.now() }, channel, META_ACTOR, {
        lastError: 'access_revoked',
      });
    }),
  );
}
