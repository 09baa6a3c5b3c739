import { showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

/** Sends or re-sends an invitation, and reports whether its e-mail left. */
export function useSendInvitation(): ReturnType<typeof useOperation<'inviteMember'>> {
  const { t } = useTranslation('team');
  return useOperation('inviteMember', {
    onSuccess({ emailSent }, { email }) {
      if (emailSent) showToast({ message: t('form.sent', { email: isolateLtr(email) }) });
      else showToast({ message: t('form.mailFailed'), tone: 'warning' });
    },
  });
}
