import * as z from 'zod';
import type { ChannelCredentials } from '@server/infrastructure/channels/channel-adapter';
import { externalIdSchema } from '@server/infrastructure/channels/graph/webhook-fields';
import type { Stored } from '@server/infrastructure/firestore/read';
import type { ChannelRoute } from '@server/shared/channel-routes';

const entrySchema = z.object({ id: externalIdSchema });

/** Sets `confirmedAccountId` once, if the channel belongs to an account and one of the verified `entries` names it. */
export async function confirmAccount(
  { ref, credentials, confirmedAccountId }: Stored<ChannelRoute> & { credentials: ChannelCredentials | null },
  entries: unknown[],
): Promise<void> {
  if (!credentials || [credentials.externalId, confirmedAccountId].includes(credentials.accountId)) return;
  if (!entries.some((entry) => entrySchema.safeParse(entry).data?.id === credentials.accountId)) return;
  await ref.update({ confirmedAccountId: credentials.accountId });
}
