import { getGrant, type Grant } from '@tafaddal/domain';
import { requireChannel } from '@server/features/channels/require-channel';
import type { MemberTransaction } from '@server/infrastructure/operations/context';

/** An omitted `inboxScope` or `channelIds` keeps its value in `stored`, so that access never widens by omission. */
export async function resolveGrant(
  context: MemberTransaction,
  input: Pick<Grant, 'permissions'> & Partial<Grant>,
  stored: Grant | null,
): Promise<Required<Grant>> {
  await Promise.all((input.channelIds ?? []).map((channelId) => requireChannel(context, channelId)));
  const { permissions, inboxScope = stored?.inboxScope ?? 'all', channelIds = stored?.channelIds } = input;
  return getGrant({ permissions, inboxScope, channelIds });
}
