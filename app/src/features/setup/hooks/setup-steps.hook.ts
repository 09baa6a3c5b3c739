import { useNavigation } from '@react-navigation/native';
import { useDeviceNotifications } from '@/features/alerts/hooks/device-notifications.hook';
import { getCatalogItemsQuery } from '@/features/catalog/services/catalog.service';
import { useProjectConsentState } from '@/features/consent/hooks/ai-consent.hook';
import { getFaqEntriesQuery } from '@/features/knowledge/services/faq.service';
import { useMembers } from '@/features/team/hooks/team.hook';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { getAnyPreviewQuery } from '../services/setup.service';

export interface SetupStep {
  title: string;
  isDone: boolean;
  /** What remains of a step that has begun. */
  hint?: string;
  onPress: () => void;
}

/** For the owner. Null until every step's data has loaded, so that no step shows a guessed state. */
export function useSetupSteps(): SetupStep[] | null {
  const { t } = useTranslation(['setup', 'alerts']);
  const { navigate } = useNavigation();
  const scope = useProjectScope();
  const { businessInfo } = useProject();
  const hasConsent = useProjectConsentState() === 'granted';
  const channels = useChannels().data?.filter(({ connected }) => connected);
  const faqEntries = useLiveQuery(getFaqEntriesQuery(scope)).data;
  const catalogItems = useLiveQuery(getCatalogItemsQuery(scope)).data;
  const previews = useLiveQuery(getAnyPreviewQuery(scope)).data;
  const members = useMembers().data;
  const { status, turnOn } = useDeviceNotifications();
  if (!channels || !faqEntries || !catalogItems || !previews || !members || status === 'loading') return null;

  const isBlocked = status === 'denied' || status === 'needs_install';
  const notificationStep = {
    title: t('steps.notifications'),
    isDone: status === 'on',
    hint: isBlocked ? t(`alerts:device.${status}`) : undefined,
    onPress: status === 'off' || status === 'failed' ? turnOn : () => navigate('Profile'),
  };
  return [
    {
      title: t('steps.channel'),
      isDone: channels.some(({ firstEventAt }) => firstEventAt),
      hint: channels.length > 0 ? t('hints.awaitingMessage') : undefined,
      onPress: () => navigate('Channels'),
    },
    {
      title: t('steps.answers'),
      isDone: [faqEntries, catalogItems, businessInfo].some(({ length }) => length > 0),
      onPress: () => navigate('Faq'),
    },
    {
      title: t('steps.assistant'),
      isDone: hasConsent && (channels.length === 0 || channels.some(({ assistantEnabled }) => assistantEnabled)),
      hint: hasConsent ? t('hints.assistantOff') : undefined,
      onPress: () => (hasConsent ? navigate('Channels') : navigate('AiConsent')),
    },
    { title: t('steps.preview'), isDone: previews.length > 0, onPress: () => navigate('Faq', { sheet: 'preview' }) },
    ...(status === 'unsupported' || status === 'not_configured' ? [] : [notificationStep]),
    { title: t('steps.team'), isDone: members.length > 1, onPress: () => navigate('Team') },
  ];
}
