import type { ReactNode } from 'react';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { ConsentForm } from '../components/consent-form';

/** Continues to the AI settings when a step remains there: turning channels on, or withdrawing an earlier approval. */
export function AiConsentScreen({ navigation }: StackScreenProps<'AiConsent'>): ReactNode {
  const hasConnectedChannel = useChannels().data?.some(({ connected }) => connected);
  const hasEarlierApproval = useProject().aiConsentAt !== null;
  const openAiSettings = (): void => navigation.popTo('AiSettings');
  return (
    <ConsentForm
      scope="project"
      onApproved={hasConnectedChannel ? openAiSettings : navigation.goBack}
      onDecline={hasEarlierApproval ? openAiSettings : navigation.goBack}
    />
  );
}
