import { hasProvider, type Channel, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { ConsentRequiredNotice } from '@/features/consent/components/consent-notice';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { AddressSteps } from './address-steps';
import { AssistantSwitch } from './assistant-switch';
import { SetupStep } from './setup-step';

export function ChannelSetupSteps({ channel }: { channel: WithId<Channel> }): ReactNode {
  const { t } = useTranslation('channels', { keyPrefix: 'setup' });
  const setupQuery = useOperationQuery('getChannelSetup', { channelId: channel.id });
  const { kind, isFromLogin } = channel;
  return (
    <QueryState query={setupQuery}>
      {(setup) => (
        <>
          {/* First, because a conversation that starts while the switch is off stays in `waiting`. */}
          <SetupStep number={1} title={t('assistantTitle')}>
            <AssistantSwitch channel={channel} />
            <ConsentRequiredNotice />
          </SetupStep>
          {isFromLogin ? (
            <SetupStep number={2} title={t('automationsTitle')} description={t('automationsDescription')} />
          ) : (
            <AddressSteps kind={kind} setup={setup} />
          )}
          <SetupStep
            number={isFromLogin ? 3 : 4}
            isLast
            title={t('testTitle')}
            description={t(hasProvider(kind) && !isFromLogin ? 'testWithoutRole' : 'testDescription')}
          >
            {channel.firstEventAt ? (
              <Notice tone="success" message={t('eventReceived')} />
            ) : (
              <Notice tone="primary" icon="time-outline" message={t('awaitingEvent')} />
            )}
          </SetupStep>
        </>
      )}
    </QueryState>
  );
}
