import { getRevision, type Channel, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { SwitchRow } from '@/components/ui/switch';
import { showErrorToast } from '@/components/ui/toast.store';
import { useProjectConsentState } from '@/features/consent/hooks/ai-consent.hook';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function AssistantSwitch({ channel, isInset }: { channel: WithId<Channel>; isInset?: boolean }): ReactNode {
  const { t } = useTranslation('channels', { keyPrefix: 'assistant' });
  const hasConsent = useProjectConsentState() === 'granted';
  const { mutate, isPending, variables } = useOperation('setChannelAssistant', { onError: showErrorToast });
  const isEnabled = hasConsent && (isPending ? variables.enabled : channel.assistantEnabled);
  return (
    <SwitchRow
      label={t('label')}
      description={t(isEnabled ? 'on' : 'off')}
      disabledReason={hasConsent ? undefined : t('needsConsent')}
      icon="sparkles"
      tone="assistant"
      isInset={isInset}
      value={isEnabled}
      onValueChange={(enabled) => {
        // Two concurrent calls could commit in either order.
        if (!isPending) mutate({ channelId: channel.id, enabled, expectedRevision: getRevision(channel) });
      }}
    />
  );
}
