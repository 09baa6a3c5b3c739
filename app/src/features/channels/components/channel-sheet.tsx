import {
  CHANNEL_CAPABILITIES,
  getChannelProblem,
  hasProvider,
  needsReconnection,
  type Channel,
  type WithId,
} from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonAction } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Sheet } from '@/components/ui/sheet';
import { TemplateStatuses } from '@/features/notices/components/template-statuses';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ChannelProblem } from './channel-problem';
import { ChannelSetupSteps } from './channel-setup-steps';
import { ConnectChannelSheet } from './connect-channel-sheet';
import { DisconnectButton } from './disconnect-button';
import { HideChannelButton } from './hide-channel-button';
import { HistoryImportNotice } from './history-import-notice';
import { RegisterNumberSheet } from './register-number-sheet';

export function ChannelSheet({ channel, onClose }: { channel: WithId<Channel>; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['channels', 'common']);
  const [innerSheet, setInnerSheet] = useState<'reconnection' | 'credentials' | 'registration' | null>(null);
  const { kind, name, connected, isFromLogin, historyImport } = channel;
  const kindName = t(`common:channelKinds.${kind}`);
  const problem = getChannelProblem(channel);
  const closeInnerSheet = (): void => setInnerSheet(null);
  const reconnectAction = { label: t('reconnect'), onPress: () => setInnerSheet('reconnection') };
  const credentialsAction = { label: t('updateCredentials'), onPress: () => setInnerSheet('credentials') };

  function getMainAction(): ButtonAction {
    if (needsReconnection(problem)) return reconnectAction;
    return problem === 'number_not_registered'
      ? { label: t('registration.action'), onPress: () => setInnerSheet('registration') }
      : { label: t('common:actions.done'), onPress: onClose };
  }

  return (
    <Sheet
      title={name}
      subtitle={name === kindName ? undefined : kindName}
      onClose={onClose}
      footer={<Button flex {...getMainAction()} />}
    >
      <ChannelProblem channel={channel} />
      {!connected && <HideChannelButton channel={channel} onChanged={onClose} />}
      {connected && (
        <>
          {!problem && historyImport && <HistoryImportNotice historyImport={historyImport} />}
          {!problem && <ChannelSetupSteps channel={channel} />}
          {!problem && CHANNEL_CAPABILITIES[kind].hasTemplates && <TemplateStatuses channelId={channel.id} />}
          <Divider />
          {hasProvider(kind) && !needsReconnection(problem) && (
            <Button variant="secondary" {...(isFromLogin ? reconnectAction : credentialsAction)} />
          )}
          <DisconnectButton channel={channel} />
        </>
      )}
      {innerSheet === 'registration' ? (
        <RegisterNumberSheet channelId={channel.id} onClose={closeInnerSheet} />
      ) : (
        innerSheet && (
          <ConnectChannelSheet
            kind={kind}
            channel={channel}
            startsManually={innerSheet === 'credentials'}
            onClose={closeInnerSheet}
          />
        )
      )}
    </Sheet>
  );
}
