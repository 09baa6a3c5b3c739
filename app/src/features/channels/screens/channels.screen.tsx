import type { ChannelKind } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ConsentRequiredNotice } from '@/features/consent/components/consent-notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { AddChannelSection } from '../components/add-channel-section';
import { ChannelCard } from '../components/channel-card';
import { ChannelSheet } from '../components/channel-sheet';
import { ConnectChannelSheet } from '../components/connect-channel-sheet';

export function ChannelsScreen({ navigation, route }: StackScreenProps<'Channels'>): ReactNode {
  const { t } = useTranslation(['navigation', 'channels']);
  const channelsQuery = useChannels();
  const [newChannelKind, setNewChannelKind] = useState<ChannelKind | null>(null);
  const [showsHidden, setShowsHidden] = useState(false);
  const selectedChannel = channelsQuery.data?.find(({ id }) => id === route.params?.channelId);
  const selectChannel = (channelId?: string): void => navigation.setParams({ channelId });

  return (
    <Screen header={<ScreenHeader title={t('titles.Channels')} onBack={navigation.goBack} />}>
      <QueryState query={channelsQuery}>
        {(channels) => (
          <>
            {channels.some(({ connected }) => connected) && <ConsentRequiredNotice />}
            {channels
              .filter(({ hidden }) => showsHidden || !hidden)
              .map((channel) => (
                <ChannelCard key={channel.id} channel={channel} onPress={() => selectChannel(channel.id)} />
              ))}
            {!showsHidden && channels.some(({ hidden }) => hidden) && (
              <Button variant="text" label={t('channels:hidden.show')} onPress={() => setShowsHidden(true)} />
            )}
            <AddChannelSection isFirstChannel={channels.length === 0} onSelect={setNewChannelKind} />
          </>
        )}
      </QueryState>
      {newChannelKind ? (
        <ConnectChannelSheet
          kind={newChannelKind}
          onConnected={selectChannel}
          onClose={() => setNewChannelKind(null)}
        />
      ) : (
        selectedChannel && <ChannelSheet channel={selectedChannel} onClose={() => selectChannel()} />
      )}
    </Screen>
  );
}
