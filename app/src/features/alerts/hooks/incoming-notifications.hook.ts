import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import {
  getConversationPath,
  isNotificationCurrent,
  isolateText,
  type PushPayload,
  type UserNotification,
} from '@tafaddal/domain';
import { focusManager } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent } from 'react';
import { showToast } from '@/components/ui/toast.store';
import { useDependencies } from '@/infrastructure/dependencies';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { openProject } from '@/infrastructure/session/project-selection.store';
import { useCurrentUser, useOptionalProject } from '@/infrastructure/session/session.hook';
import { listenToNewNotifications, readNotificationSubject } from '../services/alerts.service';
import { announceNotification, onLocalNotificationOpened } from '../services/device-notifications';

/** In the current project, the tabs' counts and `WaitAlerts` already show the kinds without `isAlwaysShown`. */
const TOASTS = {
  urgent: { tone: 'danger', icon: 'alert-circle-outline', isAlwaysShown: true },
  handovers: { tone: 'warning', icon: 'hand-left-outline', isAlwaysShown: false },
  assignments: { tone: 'primary', icon: 'person-add-outline', isAlwaysShown: true },
  messages: { tone: 'primary', icon: 'chatbubble-outline', isAlwaysShown: false },
  failedReplies: { tone: 'danger', icon: 'alert-circle-outline', isAlwaysShown: true },
  waitAlerts: { tone: 'danger', icon: 'time-outline', isAlwaysShown: false },
} as const;

/** Announces the notifications of all the user's projects, with or without push, and opens the one that is tapped. */
export function useIncomingNotifications(): void {
  const { t } = useTranslation(['alerts', 'customers']);
  const { firebase, pushGateway } = useDependencies();
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  const userId = useCurrentUser().id;
  const currentProjectId = useOptionalProject()?.id;

  function openConversation({ projectId, conversationId }: Pick<PushPayload, 'projectId' | 'conversationId'>): void {
    if (!projectId || !conversationId) return;
    if (projectId !== currentProjectId) openProject(projectId, getConversationPath(conversationId));
    else navigation.navigate('Tabs', { screen: 'Conversations', params: { conversationId } }, { pop: true });
  }
  const handleOpened = useEffectEvent(openConversation);

  const handleReceived = useEffectEvent(async (notification: UserNotification) => {
    const { kind, priority, projectId, conversationId } = notification;
    const { project, conversation } = await readNotificationSubject(firebase.firestore, notification);
    if (!project || !conversation || !isNotificationCurrent(kind, userId, conversation)) return;
    const routeParams: { conversationId?: string } = container?.getCurrentRoute()?.params ?? {};
    if (routeParams.conversationId === conversationId && focusManager.isFocused()) return;

    const { customerName, customerPhone, channelKind } = conversation;
    const title = customerName ?? (customerPhone ? isolateLtr(customerPhone) : t(`customers:unnamed.${channelKind}`));
    const eventName = kind === 'handovers' && priority === 'urgent' ? 'urgent' : kind;
    const isOtherProject = projectId !== currentProjectId;
    const body = t(`events.${eventName}`) + (isOtherProject ? ` · ${isolateText(project.name)}` : '');
    const { isAlwaysShown, ...appearance } = TOASTS[eventName];
    if (isAlwaysShown || isOtherProject) {
      const action = { label: t('open'), onPress: () => handleOpened(notification) };
      showToast({ ...appearance, title, message: body, action });
    }
    await announceNotification({ projectId, conversationId, priority, title, body });
  });

  useEffect(() => {
    const stopFunctions = [
      // The reads fail if the user has lost access since, and then nothing is announced.
      listenToNewNotifications(
        firebase.firestore,
        userId,
        (notification) => void handleReceived(notification).catch(() => null),
      ),
      pushGateway?.onNotification((payload) => handleOpened(payload)),
      onLocalNotificationOpened((payload) => handleOpened(payload)),
    ];
    return () => stopFunctions.forEach((stop) => stop?.());
  }, [firebase, pushGateway, userId]);
}
