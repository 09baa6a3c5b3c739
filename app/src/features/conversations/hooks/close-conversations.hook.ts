import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

/** Reports how many conversations were closed, and how many the server skipped. */
export function useCloseConversations(): ReturnType<typeof useOperation<'closeConversations'>> {
  const { t } = useTranslation('conversations', { keyPrefix: 'bulk' });
  return useOperation('closeConversations', {
    onSuccess({ skippedIds: { length: skippedCount } }, { conversations }) {
      const counts = { closedCount: conversations.length - skippedCount, skippedCount };
      showToast(
        skippedCount > 0 ? { tone: 'warning', message: t('closedSome', counts) } : { message: t('closed', counts) },
      );
    },
    onError: showErrorToast,
  });
}
