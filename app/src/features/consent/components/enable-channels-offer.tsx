import { getRevision, type Channel, type WithId } from '@tafaddal/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

/** An approval turns no channel on by itself, so this card offers to. */
export function EnableChannelsOffer({ channels }: { channels: WithId<Channel>[] }): ReactNode {
  const { t } = useTranslation('consent');
  const { mutateAsync: setChannelAssistant } = useOperation('setChannelAssistant');
  const enableAll = useMutation({
    mutationFn: () =>
      Promise.all(
        channels.map((channel) =>
          setChannelAssistant({ channelId: channel.id, enabled: true, expectedRevision: getRevision(channel) }),
        ),
      ),
    onSuccess: () => showToast({ message: t('offer.done') }),
    onError: showErrorToast,
  });
  return (
    <Card variant="highlighted">
      <Text variant="label">{t('offer.title')}</Text>
      <Text variant="secondary" color="textMuted">
        {t('offer.message')}
      </Text>
      <Button
        label={t('offer.enable')}
        icon="sparkles"
        isLoading={enableAll.isPending}
        onPress={() => enableAll.mutate()}
      />
    </Card>
  );
}
