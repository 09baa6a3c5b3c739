import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from './confirmation.store';

/** While `isDirty`, asks for confirmation before the enclosing screen is removed or the browser tab is unloaded. */
export function useDiscardGuard(isDirty: boolean): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!isDirty) return;
    return navigation?.addListener('beforeRemove', async (event) => {
      event.preventDefault();
      if (await confirmDiscard()) navigation.dispatch(event.data.action);
    });
  }, [isDirty, navigation]);

  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);
}
