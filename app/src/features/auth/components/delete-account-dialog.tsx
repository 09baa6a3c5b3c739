import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { OwnedProjectList } from './owned-project-list';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const deleteAccount = useOperation('deleteAccount', { onSuccess: onClose });
  return (
    <Dialog
      title={t('deletion.confirmTitle')}
      message={t('deletion.confirmMessage')}
      onClose={onClose}
      footer={
        <>
          <Button
            flex
            variant="danger"
            label={t('deletion.confirm')}
            isLoading={deleteAccount.isPending}
            onPress={() => deleteAccount.mutate({})}
          />
          <Button
            flex
            variant="secondary"
            label={t('common:actions.cancel')}
            disabled={deleteAccount.isPending}
            onPress={onClose}
          />
        </>
      }
    >
      {deleteAccount.error && <Notice tone="danger" message={getErrorMessage(deleteAccount.error)} />}
      <OwnedProjectList />
    </Dialog>
  );
}
