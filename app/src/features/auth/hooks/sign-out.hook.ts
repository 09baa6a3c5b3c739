import { requestConfirmation } from '@/components/ui/confirmation.store';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useSignOut } from '@/infrastructure/session/account.hook';

interface SignOutFlow {
  /** Warns that drafts are deleted, and then signs out. */
  confirmSignOut: () => Promise<void>;
  isPending: boolean;
}

export function useSignOutFlow(kind: 'signOut' | 'signOutEverywhere'): SignOutFlow {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  const revocation = useOperation('signOutEverywhere', { onSuccess: signOut, onError: showErrorToast });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`${kind}.title`),
      message: t(`${kind}.message`),
      confirmLabel: t('signOut.action'),
    });
    if (!isConfirmed) return;
    if (kind === 'signOut') await signOut();
    else revocation.mutate({});
  }

  return { confirmSignOut, isPending: revocation.isPending };
}
