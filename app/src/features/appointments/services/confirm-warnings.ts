import { SLOT_WARNINGS, type SlotWarning } from '@tafaddal/domain';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { hasErrorReason } from '@/infrastructure/api/operation-error';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { i18n } from '@/infrastructure/i18n/i18n';

/** Asks about each warning that the server raises, and calls `save` again. Resolves to false if the user declines. */
export async function saveWithConfirmedWarnings(
  save: (acceptedWarnings: SlotWarning[]) => Promise<unknown>,
  acceptedWarnings: SlotWarning[] = [],
): Promise<boolean> {
  try {
    await save(acceptedWarnings);
    return true;
  } catch (error) {
    const warning = SLOT_WARNINGS.find((reason) => hasErrorReason(error, reason));
    if (!warning) throw error;
    const isConfirmed = await requestConfirmation({
      title: i18n.t('appointments:warning.title'),
      message: getErrorMessage(error),
      confirmLabel: i18n.t('appointments:warning.confirm'),
      cancelLabel: i18n.t('appointments:warning.cancel'),
    });
    return isConfirmed && saveWithConfirmedWarnings(save, [...acceptedWarnings, warning]);
  }
}
