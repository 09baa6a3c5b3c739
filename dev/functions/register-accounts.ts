import type { MetaChannelKind } from '@tafaddal/domain';
import type { ChannelAdapter } from '@tafaddal/functions/src/infrastructure/channels/channel-adapter';
import type { ChannelAdapters } from '@tafaddal/functions/src/infrastructure/channels/channel-adapters';
import type { ConsoleClient } from '../console/console-client';

/**
 * Creates the account on the fake Graph API before the real adapter checks it, so that made-up credentials work and
 * the fake can sign that channel's webhooks. An access token that contains "invalid" is left to be refused.
 */
export function registerAccountsOnConnect(adapters: ChannelAdapters, callConsole: ConsoleClient): ChannelAdapters {
  const wrapAdapter = (kind: MetaChannelKind): ChannelAdapter => ({
    ...adapters[kind],
    async connect(credentials) {
      if (!credentials.isFromLogin && !credentials.accessToken.includes('invalid')) {
        await callConsole('createAccount', kind, { ...credentials, businessAccountId: credentials.accountId });
      }
      return adapters[kind].connect(credentials);
    },
  });
  return {
    whatsapp: wrapAdapter('whatsapp'),
    instagram: wrapAdapter('instagram'),
    messenger: wrapAdapter('messenger'),
  };
}
