import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useFocusReturn } from './use-focus-return.hook';

interface TransparentModalProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Called on Escape and on Android's back button. */
  onClose: () => void;
}

/** Covers the whole window and traps the focus. Open while mounted. */
export function TransparentModal({ label, onClose, children }: PropsWithChildren<TransparentModalProps>): ReactNode {
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // By default a modal rotates an iPhone to portrait.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
