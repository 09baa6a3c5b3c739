import type { ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { Button } from './button';
import { resolveConfirmation, useConfirmationStore } from './confirmation.store';
import { Dialog } from './dialog';

export function ConfirmationDialog(): ReactNode {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, details, confirmLabel, cancelLabel = t('actions.cancel'), isDestructive } = confirmation;
  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => resolveConfirmation(false)}
      footer={
        <>
          <Button
            flex
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => resolveConfirmation(true)}
          />
          <Button flex label={cancelLabel} variant="secondary" onPress={() => resolveConfirmation(false)} />
        </>
      }
    >
      {details}
    </Dialog>
  );
}
