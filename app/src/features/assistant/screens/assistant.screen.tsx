import { getChannelScope } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { AiConsentGate } from '@/features/consent/components/ai-consent-gate';
import { getCapabilities } from '@/infrastructure/access/access-loss';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import { TabHeader } from '@/navigation/components/tab-header';
import { AssistantChat } from '../components/assistant-chat';

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  const member = useMember();
  // The history is component state, so a change of project, permissions or channels discards it.
  const historyKey = [member.projectId, ...getCapabilities(member), getChannelScope(member)].join();
  return (
    <AiConsentGate header={<TabHeader title={t('titles.Assistant')} />}>
      <AssistantChat key={historyKey} />
    </AiConsentGate>
  );
}
