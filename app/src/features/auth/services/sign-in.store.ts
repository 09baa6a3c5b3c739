import AsyncStorage from '@react-native-async-storage/async-storage';
import { CODE_LIFETIME_MIN, MINUTE_MS } from '@tafaddal/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface PendingCode {
  email: string;
  sentAtMs: number;
}

interface SignInState {
  /** Outlives a sign-out, so that the server recognizes this device at the next sign-in. */
  deviceToken: string | null;
  /** Stored, because the system may end the app while the user reads their mail. */
  pendingCode: PendingCode | null;
}

function restoreState(storedState: unknown, initialState: SignInState): SignInState {
  const { deviceToken, pendingCode } = { ...initialState, ...(storedState as Partial<SignInState>) };
  const isExpired = pendingCode && Date.now() - pendingCode.sentAtMs >= CODE_LIFETIME_MIN * MINUTE_MS;
  return { deviceToken, pendingCode: isExpired ? null : pendingCode };
}

export const useSignInStore = create(
  persist<SignInState>(() => ({ deviceToken: null, pendingCode: null }), {
    name: 'signIn',
    storage: createJSONStorage(() => AsyncStorage),
    merge: restoreState,
  }),
);

export function clearPendingCode(): void {
  useSignInStore.setState({ pendingCode: null });
}
