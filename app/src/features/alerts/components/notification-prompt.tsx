import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useWaitingConversations } from '@/features/conversations/hooks/conversation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { createUserStore } from '@/infrastructure/storage/user-storage';
import { useDeviceNotifications } from '../hooks/device-notifications.hook';

const usePromptStore = createUserStore('notificationPrompt', { isDismissed: false });

function PromptBanner(): ReactNode {
  const { t } = useTranslation('alerts');
  const { status, turnOn, isTurningOn } = useDeviceNotifications();
  const isAnyoneWaiting = Boolean(useWaitingConversations().data?.length);
  if (!isAnyoneWaiting || (status !== 'off' && status !== 'needs_install')) return null;
  return (
    <Notice
      variant="banner"
      tone="primary"
      icon="notifications-outline"
      message={status === 'off' ? t('prompt') : t('device.needs_install')}
      action={status === 'off' ? { label: t('turnOn'), onPress: turnOn, isLoading: isTurningOn } : undefined}
      onDismiss={() => usePromptStore.setState({ isDismissed: true })}
    />
  );
}

/** Offers notifications where their use is evident: above a customer who has had to wait. */
export function NotificationPrompt(): ReactNode {
  const isDismissed = usePromptStore((state) => state.isDismissed);
  return useRoute().name === 'Waiting' && !isDismissed && <PromptBanner />;
}
