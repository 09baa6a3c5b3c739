import { CHANNEL_CAPABILITIES, hasProvider, type Channel, type WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { TemplateStatuses } from '@/features/notices/components/template-statuses';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ChannelSetupSteps } from './channel-setup-steps';
import { ConnectChannelSheet } from './connect-channel-sheet';
import { DisconnectButton } from './disconnect-button';
import { HideChannelButton } from './hide-channel-button';

export function ChannelSheet({ channel, onClose }: { channel: WithId<Channel>; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['channels', 'common']);
  const [isReconnecting, setIsReconnecting] = useState(false);
  const { kind, name, connected } = channel;
  const kindName = t(`common:channelKinds.${kind}`);
  const problem = connected ? channel.lastError : 'disconnected';
  const needsReconnection = problem === 'disconnected' || problem === 'token_expired';
  const startReconnection = (): void => setIsReconnecting(true);

  return (
    <Sheet
      title={name}
      subtitle={name === kindName ? undefined : kindName}
      onClose={onClose}
      footer={
        needsReconnection ? (
          <Button flex label={t('reconnect')} onPress={startReconnection} />
        ) : (
          <Button flex label={t('common:actions.done')} onPress={onClose} />
        )
      }
    >
      {problem && (
        <Notice
          tone={connected ? 'danger' : 'neutral'}
          title={t(`status.${problem}`)}
          message={t(`problem.${problem}`)}
        />
      )}
      {!connected && <HideChannelButton channel={channel} onChanged={onClose} />}
      {connected && (
        <>
          {!problem && <ChannelSetupSteps channel={channel} />}
          {!problem && CHANNEL_CAPABILITIES[kind].hasTemplates && <TemplateStatuses channelId={channel.id} />}
          <Divider />
          {hasProvider(kind) && !needsReconnection && (
            <Button label={t('updateCredentials')} variant="secondary" onPress={startReconnection} />
          )}
          <DisconnectButton channel={channel} />
        </>
      )}
      {isReconnecting && <ConnectChannelSheet kind={kind} channel={channel} onClose={() => setIsReconnecting(false)} />}
    </Sheet>
  );
}
