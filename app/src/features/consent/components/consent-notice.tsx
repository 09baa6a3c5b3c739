import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useProjectConsentState } from '../hooks/ai-consent.hook';
import { useMissingConsent } from '../hooks/missing-consent.hook';

/** For display beside an AI control. Renders nothing while the project has consent. */
export function ConsentRequiredNotice({ variant }: { variant?: 'banner' }): ReactNode {
  const missingConsent = useMissingConsent();
  return missingConsent && <Notice tone="warning" variant={variant} {...missingConsent} />;
}

/** The Inbox's banner. An owner who declined is not reminded; one whose approval became outdated is. */
export function ConsentNotice(): ReactNode {
  return useProjectConsentState() === 'outdated' && <ConsentRequiredNotice variant="banner" />;
}
