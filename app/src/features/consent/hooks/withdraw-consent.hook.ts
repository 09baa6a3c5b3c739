import { requestConfirmation } from '@/components/ui/confirmation.store';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

/** Asks for confirmation with the current number of `bot` conversations, then withdraws the project's consent. */
export function useWithdrawConsent(): { withdrawConsent: () => void; isPending: boolean } {
  const { t } = useTranslation('consent');
  const withdrawal = useOperation('withdrawAiConsent', {
    onSuccess: () => showToast({ message: t('withdraw.done') }),
    onError: showErrorToast,
  });
  const usage = useOperation('getAiUsage', { onError: showErrorToast });

  async function confirmWithdrawal({ botConversationCount }: { botConversationCount: number }): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('withdraw.title'),
      message: `${t('withdraw.message')} ${t('withdraw.conversations', { count: botConversationCount })}`,
      confirmLabel: t('withdraw.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate({});
  }

  return {
    withdrawConsent: () => usage.mutate({}, { onSuccess: confirmWithdrawal }),
    isPending: usage.isPending || withdrawal.isPending,
  };
}
