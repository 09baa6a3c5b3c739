import type { ReactNode } from 'react';
import { create } from 'zustand';
import { i18n } from '@/infrastructure/i18n/i18n';

interface ConfirmationOptions {
  title: string;
  message?: string;
  /** Rendered below `message`, outside the session and query providers. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({ confirmation: null }));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

/** Shows a dialog and resolves to whether the user confirmed. A pending request resolves to false. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ confirmation: { ...options, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    isDestructive: true,
  });
}
