import type { Firestore } from 'firebase-admin/firestore';
import type { AccountUpdate } from '@server/infrastructure/channels/inbound-event';
import { readDocument, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { CHANNEL_ROUTES, getChannelRef, isBeforeConnection, type ChannelRoute } from '@server/shared/channel-routes';

/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

export async function readAccountRoutes(db: Firestore, updates: AccountUpdate[]): Promise<Stored<ChannelRoute>[]> {
  const accountIds = [...new Set(updates.map(({ accountId }) => accountId))];
  const routes: Stored<ChannelRoute>[] = [];
  while (accountIds.length > 0) {
    const filterValues = accountIds.splice(0, MAX_FILTER_VALUE_COUNT);
    routes.push(...(await readQuery(getCollection(db, CHANNEL_ROUTES).where('accountId', 'in', filterValues))));
  }
  return routes;
}

/** Applies those of `updates` that concern the current connection of `route`. */
export async function applyAccountUpdates(
  db: Firestore,
  route: Omit<ChannelRoute, 'credentials'>,
  updates: AccountUpdate[],
): Promise<void> {
  for (const { accountId, error, isResolved, occurredAt } of updates) {
    if (accountId !== route.accountId || isBeforeConnection(route, occurredAt)) continue;
    await db.runTransaction(async (transaction) => {
      const channel = await readDocument(getChannelRef(db, route), transaction);
      if (!channel?.connected || (isResolved && channel.lastError !== error)) return;
      transaction.update(channel.ref, { lastError: isResolved ? null : error });
    });
  }
}
