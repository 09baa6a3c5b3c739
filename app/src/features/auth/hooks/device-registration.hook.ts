import { useEffect } from 'react';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useSignInStore } from '../services/sign-in.store';

/** Gets a `deviceToken` for a session that began in release 1. After a failure, the next start retries. */
export function useDeviceRegistration(): void {
  const { mutate: registerDevice } = useOperation('registerDevice', {
    networkMode: 'online',
    onSuccess: ({ deviceToken }) => useSignInStore.setState({ deviceToken }),
  });
  useEffect(() => {
    void Promise.resolve(useSignInStore.persist.rehydrate()).then(() => {
      if (!useSignInStore.getState().deviceToken) registerDevice({});
    });
  }, [registerDevice]);
}
