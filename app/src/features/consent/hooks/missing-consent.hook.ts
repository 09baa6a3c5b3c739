import { useNavigation } from '@react-navigation/native';
import { isolateText } from '@tafaddal/domain';
import type { ButtonAction } from '@/components/ui/button';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useHasAccess, useProject } from '@/infrastructure/session/session.hook';
import { useProjectConsentState } from './ai-consent.hook';

interface MissingConsent {
  title: string;
  message: string;
  action?: ButtonAction;
}

/** Says why the assistant is off and who can approve it. Null while the project has consent. */
export function useMissingConsent(): MissingConsent | null {
  const { t } = useTranslation('consent');
  const navigation = useNavigation();
  const state = useProjectConsentState();
  const isOwner = useHasAccess('owner');
  const ownerName = useStaffNames().get(useProject().ownerId);
  if (state === 'granted') return null;

  const title = t(`missing.${state}.title`);
  if (isOwner) {
    const action = { label: t('missing.review'), onPress: () => navigation.navigate('AiConsent') };
    return { title, message: t(`missing.${state}.owner`), action };
  }
  const owner = ownerName ? t('missing.namedOwner', { name: isolateText(ownerName) }) : t('missing.unnamedOwner');
  return { title, message: t(`missing.${state}.employee`, { owner }) };
}
