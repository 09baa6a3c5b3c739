import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorReason } from '@/infrastructure/api/operation-error';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { Button } from './button';
import { requestConfirmation } from './confirmation.store';
import { Notice } from './notice';
import { showErrorToast } from './toast.store';

interface DeleteButtonProps {
  label: string;
  confirmation: { title: string; message: string; confirmLabel?: string };
  onDelete: () => Promise<unknown>;
  onClose?: () => void;
}

/** Deletes the record of a sheet after a confirmation, and shows a failure above itself. */
export function DeleteButton({ label, confirmation, onDelete, onClose }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: onDelete,
    onError(failure) {
      if (!hasErrorReason(failure, 'edit_conflict')) return;
      // The sheet holds the outdated record; the list behind it shows the colleague's version.
      onClose?.();
      showErrorToast(failure);
    },
  });

  async function confirmDeletion(): Promise<void> {
    const options = { confirmLabel: t('actions.delete'), ...confirmation, isDestructive: true };
    if (await requestConfirmation(options)) mutate(undefined, { onSuccess: onClose });
  }

  return (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button label={label} icon="trash-outline" variant="dangerText" isLoading={isPending} onPress={confirmDeletion} />
    </>
  );
}
