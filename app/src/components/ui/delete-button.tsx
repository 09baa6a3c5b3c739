import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { Button } from './button';
import { requestConfirmation } from './confirmation.store';
import { Notice } from './notice';

interface DeleteButtonProps {
  label: string;
  confirmation: { title: string; message: string };
  onDelete: () => Promise<unknown>;
  onDeleted: () => void;
}

/** Deletes the record of a sheet after a confirmation, and shows a failure above itself. */
export function DeleteButton({ label, confirmation, onDelete, onDeleted }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: onDelete });

  async function confirmDeletion(): Promise<void> {
    const options = { ...confirmation, confirmLabel: t('actions.delete'), isDestructive: true };
    if (await requestConfirmation(options)) mutate(undefined, { onSuccess: onDeleted });
  }

  return (
    <>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button label={label} icon="trash-outline" variant="dangerText" isLoading={isPending} onPress={confirmDeletion} />
    </>
  );
}
