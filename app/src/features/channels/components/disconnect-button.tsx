import { getRevision, isolateText, type Channel, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function DisconnectButton({ channel }: { channel: WithId<Channel> }): ReactNode {
  const { t } = useTranslation('channels', { keyPrefix: 'disconnect' });
  const { mutate, isPending } = useOperation('disconnectChannel', {
    onSuccess: () => showToast({ message: t('done'), tone: 'success' }),
    onError: showErrorToast,
  });

  async function confirmDisconnection(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('title', { name: isolateText(channel.name) }),
      message: t('message'),
      confirmLabel: t('action'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ channelId: channel.id, expectedRevision: getRevision(channel) });
  }

  return <Button label={t('action')} variant="dangerOutline" isLoading={isPending} onPress={confirmDisconnection} />;
}
