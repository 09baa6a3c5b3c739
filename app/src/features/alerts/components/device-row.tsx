import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useDeviceNotifications, useTestPush } from '../hooks/device-notifications.hook';
import { announceNotification, HAS_LOCAL_NOTIFICATIONS } from '../services/device-notifications';

function TestButton(): ReactNode {
  const { t } = useTranslation('alerts', { keyPrefix: 'test' });
  const sendTestPush = useTestPush();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await announceNotification({ title: t('title'), body: t('body'), priority: 'normal' });
      if (!HAS_LOCAL_NOTIFICATIONS) await sendTestPush();
    },
    onSuccess: () => showToast({ message: t('sent') }),
    onError: showErrorToast,
  });
  return <Button variant="text" size="compact" label={t('action')} isLoading={isPending} onPress={() => mutate()} />;
}

/** Whether notifications reach this device, with the next step. */
export function DeviceRow(): ReactNode {
  const { t } = useTranslation('alerts');
  const { status, turnOn, isTurningOn } = useDeviceNotifications();
  const isOn = status === 'on';
  const turnOnButton = (status === 'off' || status === 'failed') && (
    <Button variant="text" size="compact" label={t('turnOn')} isLoading={isTurningOn} onPress={turnOn} />
  );
  return (
    <ListRow
      title={t('device.title')}
      subtitle={t(`device.${status}`)}
      lineCount={12}
      leading={
        <IconTile
          icon={isOn ? 'notifications-outline' : 'notifications-off-outline'}
          tone={isOn ? 'success' : 'neutral'}
        />
      }
      actions={isOn ? <TestButton /> : turnOnButton}
    />
  );
}
