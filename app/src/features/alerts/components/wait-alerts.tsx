import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS, type Alert } from '@tafaddal/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { showToast } from '@/components/ui/toast.store';
import { useWaitingConversations } from '@/features/conversations/hooks/conversation.hook';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsAppFocused } from '@/infrastructure/network/app-focus.hook';
import { useMember, useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { createUserStore } from '@/infrastructure/storage/user-storage';
import { getRecentAlertsQuery } from '../services/alerts.service';
import { selectPendingAlerts } from '../services/pending-alerts';

/** The ids of the recent alerts that this device has shown, by project id. */
const shownAlertStore = createUserStore<Record<string, string[]>>('shownAlerts', {});

/** Shows each wait alert of the current project once, when the app is in the foreground. */
export function WaitAlerts(): null {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { id: projectId, waitThresholdMin } = useProject();
  const threshold = useFormatters().formatDuration(waitThresholdMin * MINUTE_MS);
  const isAppFocused = useIsAppFocused();
  const { data: alerts } = useLiveQuery(getRecentAlertsQuery(useProjectScope(), useMember()));
  const { data: conversations, hasMore } = useWaitingConversations();

  const showAlerts = useEffectEvent((pendingAlerts: Alert[]) => {
    const name = conversations?.find(({ id }) => id === pendingAlerts[0]?.conversationId)?.customerName;
    const singleText = name
      ? { title: name, message: t('namedCustomer', { threshold }) }
      : { message: t('oneCustomer', { threshold }) };
    showToast({
      tone: 'danger',
      icon: 'time-outline',
      ...(pendingAlerts.length > 1 ? { message: t('severalCustomers', { threshold }) } : singleText),
      action: { label: t('open'), onPress: () => navigation.navigate('Tabs', { screen: 'Waiting' }, { pop: true }) },
    });
    if (Platform.OS !== 'web') void notificationAsync(NotificationFeedbackType.Warning);
  });

  useEffect(() => {
    if (!alerts || !conversations || !isAppFocused) return;
    const shownIds = shownAlertStore.getState()[projectId] ?? [];
    const pendingAlerts = selectPendingAlerts(alerts, shownIds, { conversations, hasMore });
    if (pendingAlerts.length === 0) return;
    const shownAlerts = alerts.filter((alert) => shownIds.includes(alert.id) || pendingAlerts.includes(alert));
    shownAlertStore.setState({ [projectId]: shownAlerts.map((alert) => alert.id) });
    showAlerts(pendingAlerts);
  }, [alerts, conversations, hasMore, isAppFocused, projectId]);

  return null;
}
