import type { ProviderChannelKind } from '@tafaddal/domain';
import type { Settings } from '../settings';
import type { ChannelAdapter } from './channel-adapter';
import { createGraphClient } from './graph/graph-client';
import { createInstagramAdapter } from './messenger/instagram-adapter';
import { createMessengerAdapter } from './messenger/messenger-adapter';
import { createWhatsAppAdapter } from './whatsapp/whatsapp-adapter';

/** Web chat has no provider and so no adapter: its visitors read their messages from this server. */
export type ChannelAdapters = Record<ProviderChannelKind, ChannelAdapter>;

export function createChannelAdapters(
  settings: Pick<Settings, 'META_GRAPH_URL' | 'INSTAGRAM_GRAPH_URL'>,
): ChannelAdapters {
  const graph = createGraphClient(settings.META_GRAPH_URL);
  return {
    whatsapp: createWhatsAppAdapter(graph),
    messenger: createMessengerAdapter(graph),
    instagram: createInstagramAdapter(createGraphClient(settings.INSTAGRAM_GRAPH_URL), graph),
  };
}
