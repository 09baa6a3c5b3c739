import { showToast } from '@/components/ui/toast.store';
import { useOperation, type OperationVariables } from '@/infrastructure/api/operation.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

type SendNotice = (input: OperationVariables<'sendRecordNotice'>, toastTitle?: string) => Promise<string | null>;

/** The returned function reports success in a toast and resolves to null, or resolves to the failure's sentence. */
export function useSendNotice(): SendNotice {
  const { t } = useTranslation('notices');
  const { mutateAsync } = useOperation('sendRecordNotice');
  return async (input, title) => {
    try {
      const { deliveryState } = await mutateAsync(input);
      if (deliveryState === 'failed') return t('failed');
      showToast(
        deliveryState === 'queued' ? { title, message: t('queued'), tone: 'neutral' } : { title, message: t('sent') },
      );
      return null;
    } catch (error) {
      return getErrorMessage(error);
    }
  };
}
