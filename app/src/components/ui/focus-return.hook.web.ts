import { useEffect, useState } from 'react';

/** On unmount, focuses the element that had the focus. react-native-web records it only after an `autoFocus` took it. */
export function useFocusReturn(): void {
  const [element] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => element?.focus(), [element]);
}
