import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { useFocusReturn } from './focus-return.hook';

const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

interface TransparentModalProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Called on Escape and on Android's back button. */
  onClose: () => void;
}

/** Covers the whole window and traps the focus. Open while mounted. iOS shows a second one only inside the first. */
export function TransparentModal({ label, onClose, children }: PropsWithChildren<TransparentModalProps>): ReactNode {
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(SetCoveredContext);
  useFocusReturn();

  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // By default a modal rotates an iPhone to portrait.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
    </Modal>
  );
}
