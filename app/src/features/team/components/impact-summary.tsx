import { hasImpact, isolateText, type MemberImpact } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function ImpactSummary({ impact }: { impact: MemberImpact }): ReactNode {
  const { t } = useTranslation('team');
  const { formatList } = useFormatters();
  const { conversationCount, appointmentCount, channelNames, inviteeEmails } = impact;
  if (!hasImpact(impact)) return <Notice message={t('impact.none')} />;
  return (
    <Column gap="sm">
      {conversationCount > 0 && (
        <Notice
          tone="warning"
          icon="chatbubbles-outline"
          message={t('impact.conversations', { count: conversationCount })}
        />
      )}
      {appointmentCount > 0 && (
        <Notice
          tone="warning"
          icon="calendar-outline"
          message={t('impact.appointments', { count: appointmentCount })}
        />
      )}
      {channelNames.length > 0 && (
        <Notice
          tone="warning"
          icon="key-outline"
          message={t('impact.channels', { names: formatList(channelNames.map(isolateText)) })}
        />
      )}
      {inviteeEmails.length > 0 && (
        <Notice
          tone="warning"
          icon="people-outline"
          message={t('impact.invitees', { emails: formatList(inviteeEmails.map(isolateLtr)) })}
        />
      )}
    </Column>
  );
}
