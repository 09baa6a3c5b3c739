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
import { MetaLoginResult } from '../components/meta-login-result';
import { useMetaLoginKinds } from '../hooks/meta-login-kinds.hook';

export function ChannelsScreen({ navigation, route }: StackScreenProps<'Channels'>): ReactNode {
  const { t } = useTranslation(['navigation', 'channels']);
  const channelsQuery = useChannels();
  const [newChannelKind, setNewChannelKind] = useState<ChannelKind | null>(null);
  const [showsHidden, setShowsHidden] = useState(false);
  const selectedChannel = channelsQuery.data?.find(({ id }) => id === route.params?.channelId);
  const selectChannel = (channelId?: string): void => navigation.setParams({ channelId, loginResult: undefined });
  const loginResult = route.params?.loginResult;
  // Loads before a sheet needs it.
  useMetaLoginKinds();
  // On a phone the sheet that started the login is still open when its result arrives.
  const [previousLoginResult, setPreviousLoginResult] = useState(loginResult);
  if (loginResult !== previousLoginResult) {
    setPreviousLoginResult(loginResult);
    if (loginResult) setNewChannelKind(null);
  }

  function addChannel(kind: ChannelKind): void {
    selectChannel();
    setNewChannelKind(kind);
  }

  return (
    <Screen header={<ScreenHeader title={t('titles.Channels')} onBack={navigation.goBack} />}>
      {loginResult && (
        <MetaLoginResult
          key={loginResult}
          result={loginResult}
          onConnected={selectChannel}
          onClose={() => selectChannel()}
        />
      )}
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
            <AddChannelSection isFirstChannel={channels.length === 0} onSelect={addChannel} />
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
