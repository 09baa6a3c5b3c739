import { getRevision, type Channel, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function HideChannelButton({
  channel,
  onChanged,
}: {
  channel: WithId<Channel>;
  onChanged: () => void;
}): ReactNode {
  const { t } = useTranslation('channels', { keyPrefix: 'hidden' });
  const { mutate, isPending } = useOperation('setChannelHidden', {
    onSuccess(_result, { hidden }) {
      if (hidden) showToast({ message: t('done'), tone: 'success' });
      onChanged();
    },
    onError: showErrorToast,
  });
  return (
    <Button
      label={t(channel.hidden ? 'unhide' : 'hide')}
      icon={channel.hidden ? 'eye-outline' : 'eye-off-outline'}
      variant="secondary"
      isLoading={isPending}
      onPress={() => mutate({ channelId: channel.id, hidden: !channel.hidden, expectedRevision: getRevision(channel) })}
    />
  );
}
