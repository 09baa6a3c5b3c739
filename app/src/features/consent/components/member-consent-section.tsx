import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { InlineControl } from '@/components/ui/inline-control';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import { useMemberConsentState } from '../hooks/ai-consent.hook';

export function MemberConsentSection(): ReactNode {
  const { t } = useTranslation('consent');
  const navigation = useNavigation();
  const { formatDate } = useProjectFormatters();
  const member = useMember();
  const approvedAt = useMemberConsentState() === 'granted' ? member.aiConsentAt : null;
  const withdrawal = useOperation('setMemberAiConsent', {
    onSuccess: () => showToast({ message: t('member.withdrawn') }),
    onError: showErrorToast,
  });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('member.withdrawTitle'),
      message: t('member.withdrawMessage'),
      confirmLabel: t('withdraw.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate({ disclosureId: null });
  }

  return (
    <Section title={t('member.title')}>
      <Card>
        <Text variant="secondary" color="textMuted">
          {approvedAt ? t('member.approved', { date: formatDate(approvedAt) }) : t('member.notApproved')}
        </Text>
        <InlineControl>
          {approvedAt ? (
            <Button
              label={t('member.withdraw')}
              variant="dangerOutline"
              isLoading={withdrawal.isPending}
              onPress={confirmWithdrawal}
            />
          ) : (
            <Button
              label={t('member.openAssistant')}
              variant="secondary"
              onPress={() => navigation.navigate('Tabs', { screen: 'Assistant' }, { pop: true })}
            />
          )}
        </InlineControl>
      </Card>
    </Section>
  );
}
