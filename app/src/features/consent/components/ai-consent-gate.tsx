import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMemberConsentState } from '../hooks/ai-consent.hook';
import { useMissingConsent } from '../hooks/missing-consent.hook';
import { ConsentForm } from './consent-form';

/** Renders `children` once both the project and the member have approved, and a whole screen under `header` until then. */
export function AiConsentGate({ header, children }: PropsWithChildren<{ header: ReactNode }>): ReactNode {
  const { t } = useTranslation('consent');
  const missingProjectConsent = useMissingConsent();
  const memberConsentState = useMemberConsentState();
  const [hasDeclined, setHasDeclined] = useState(false);

  if (!missingProjectConsent && memberConsentState === 'granted') return children;
  if (!missingProjectConsent && !hasDeclined) {
    return <ConsentForm scope="member" header={header} onDecline={() => setHasDeclined(true)} />;
  }
  const explanation = missingProjectConsent ?? {
    title: t('member.declinedTitle'),
    message: t('member.declinedMessage'),
    action: { label: t('missing.review'), onPress: () => setHasDeclined(false) },
  };
  return (
    <Screen header={header} layout="fill" width="content">
      <EmptyState icon="sparkles" tone="assistant" {...explanation} />
    </Screen>
  );
}
