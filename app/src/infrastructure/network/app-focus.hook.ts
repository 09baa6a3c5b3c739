import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False while the app is in the background or its browser tab is hidden. */
export function useIsAppFocused(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
