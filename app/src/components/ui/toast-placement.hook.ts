import { useFocusEffect } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';

export type ToastPlacement = 'overHeader' | 'belowHeader' | 'aboveFooter';

const useComposerCountStore = create<number>(() => 0);

function registerComposer(): () => void {
  useComposerCountStore.setState((count) => count + 1);
  return () => useComposerCountStore.setState((count) => count - 1);
}

/** Keeps toasts away from a chat's header, newest messages and composer while the caller's screen is focused. */
export function useToastBelowHeader(): void {
  useFocusEffect(registerComposer);
}

/** Returns the placement at which a toast covers no navigation, toolbar, composer or footer. A layer hides the composer. */
export function useToastPlacement(hasLayer: boolean): ToastPlacement {
  const hasComposer = useComposerCountStore() > 0 && !hasLayer;
  const isWideLayout = useIsWideLayout();
  if (hasComposer || Keyboard.isVisible()) return 'belowHeader';
  return isWideLayout ? 'overHeader' : 'aboveFooter';
}
