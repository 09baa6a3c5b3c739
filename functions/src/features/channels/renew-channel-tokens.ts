import { DAY_MS, hasProvider } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { ProviderError } from '@server/infrastructure/channels/provider-error';
import type { Dependencies } from '@server/infrastructure/dependencies';
import type { ScheduledJob } from '@server/infrastructure/feature';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import {
  CHANNEL_ROUTES,
  decryptCredentials,
  encryptCredentials,
  getChannelRef,
  type ChannelRoute,
} from '@server/shared/channel-routes';

/** An Instagram token lasts 60 days, which leaves weeks of daily retries. */
const RENEWAL_INTERVAL_MS = 7 * DAY_MS;

async function renewToken(
  { db, clock, settings, channelAdapters }: Dependencies,
  route: Stored<ChannelRoute>,
): Promise<void> {
  const { kind, ref } = route;
  const credentials = decryptCredentials(settings, route);
  if (!hasProvider(kind) || !credentials) return;
  const accessToken = await channelAdapters[kind].renewToken?.(credentials).catch((error: unknown) => {
    if (error instanceof ProviderError && error.failureCode === 'token_expired') return null;
    throw error;
  });
  await db.runTransaction(async (transaction) => {
    const currentRoute = await readDocument(ref, transaction);
    // The channel may have been disconnected or reconnected during the request.
    if (!currentRoute || decryptCredentials(settings, currentRoute)?.accessToken !== credentials.accessToken) return;
    if (accessToken) {
      const tokenRenewalDueAt = addMilliseconds(clock.now(), RENEWAL_INTERVAL_MS);
      const renewedRoute = { ...currentRoute, credentials: { ...credentials, accessToken } };
      transaction.update(ref, { credentials: encryptCredentials(settings, renewedRoute), tokenRenewalDueAt });
    } else {
      transaction.update(ref, { tokenRenewalDueAt: null });
      transaction.update(getChannelRef(db, currentRoute), { lastError: 'token_expired' });
    }
  });
}

export const renewChannelTokens: ScheduledJob = {
  name: 'renewChannelTokens',
  schedule: 'every 24 hours',
  run(dependencies) {
    const { db, clock } = dependencies;
    const dueRoutes = getCollection(db, CHANNEL_ROUTES).where('tokenRenewalDueAt', '<=', clock.now());
    return processDocuments(dueRoutes.orderBy('tokenRenewalDueAt'), (route) => renewToken(dependencies, route));
  },
};
