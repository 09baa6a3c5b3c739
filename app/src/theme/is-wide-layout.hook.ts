import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 1024;

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Unlike `useWindowDimensions`, re-renders only when the breakpoint is crossed. */
export function useIsWideLayout(): boolean {
  return useSyncExternalStore(subscribeToDimensions, () => Dimensions.get('window').width >= WIDE_LAYOUT_MIN_WIDTH);
}
