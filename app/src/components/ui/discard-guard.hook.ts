import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from './confirmation.store';

/** While `isDirty`, asks for confirmation before the enclosing screen is removed or the browser tab is unloaded. */
export function useDiscardGuard(isDirty: boolean): void {
  const navigation = useNavigation();

  // A `beforeRemove` listener alone cannot cancel the back swipe on iOS.
  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);
}
