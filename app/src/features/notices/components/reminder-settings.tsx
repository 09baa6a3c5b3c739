import { CHANNEL_CAPABILITIES } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useHasAccess, useProject } from '@/infrastructure/session/session.hook';
import { TemplateStatuses } from './template-statuses';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation('notices', { keyPrefix: 'reminders' });
  const { name, remindersEnabled = false } = useProject();
  const isOwner = useHasAccess('owner');
  const channels = useChannels().data?.filter(
    ({ kind, connected }) => connected && CHANNEL_CAPABILITIES[kind].hasTemplates,
  );
  const { mutate, isPending } = useOperation('setRemindersEnabled', { onError: showErrorToast });

  async function changeSetting(enabled: boolean): Promise<void> {
    const confirmation = {
      title: t('confirmTitle'),
      message: t('confirmMessage', { name }),
      confirmLabel: t('confirm'),
    };
    if (!enabled || (await requestConfirmation(confirmation))) mutate({ enabled });
  }

  return (
    <>
      <Section title={t('title')}>
        <RowGroup>
          <SwitchRow
            isInset
            label={t('label')}
            description={t('description')}
            value={remindersEnabled}
            disabled={!isOwner || isPending}
            disabledReason={isOwner ? undefined : t('ownerOnly')}
            onValueChange={changeSetting}
          />
        </RowGroup>
        {remindersEnabled && channels?.length === 0 && <Notice tone="warning" message={t('noChannel')} />}
      </Section>
      {remindersEnabled &&
        channels?.map((channel) => (
          <TemplateStatuses
            key={channel.id}
            channelId={channel.id}
            channelName={channels.length > 1 ? channel.name : undefined}
          />
        ))}
    </>
  );
}
