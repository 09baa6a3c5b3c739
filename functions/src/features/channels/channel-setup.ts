import { hasProvider, type Channel, type ChannelSetup, type WithId } from '@tafaddal/domain';
import { createKeyedHash } from '@server/infrastructure/hash';
import type { Settings } from '@server/infrastructure/settings';

const VERIFY_TOKEN_LENGTH = 32;

/** The values depend only on the channel's identity, so they stay valid after a reconnection. */
export function createChannelSetup(
  { FUNCTIONS_URL, SIGNING_SECRET }: Settings,
  { id: channelId, projectId, kind, externalId, isFromLogin }: WithId<Channel>,
): ChannelSetup {
  if (!hasProvider(kind)) {
    const chatUrl = `${FUNCTIONS_URL}/webchat/${externalId}`;
    return { channelId, chatUrl, embedCode: `<script src="${chatUrl}/widget.js" async></script>` };
  }
  if (isFromLogin) return { channelId };
  const verifyToken = createKeyedHash(SIGNING_SECRET, 'verifyToken', projectId, channelId).slice(
    0,
    VERIFY_TOKEN_LENGTH,
  );
  return { channelId, webhookUrl: `${FUNCTIONS_URL}/channelWebhook`, verifyToken };
}
