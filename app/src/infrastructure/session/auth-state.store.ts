import { onAuthStateChanged, signOut, type Auth } from 'firebase/auth';
import { create } from 'zustand';
import { findStoredUserId, switchStorageUser } from '../storage/user-storage';

const useAuthStateStore = create<{ userId: string | null | undefined }>(() => ({ userId: undefined }));

/** Null when signed out; undefined until the stored session and that user's stores have loaded. */
export function useAuthUserId(): string | null | undefined {
  return useAuthStateStore((state) => state.userId);
}

let lastSwitch = Promise.resolve();

/** Switches run in the order of the calls. Undefined deletes the stored data and shows the loading state. */
function switchUser(userId: string | null | undefined): Promise<void> {
  return (lastSwitch = lastSwitch.then(async () => {
    if (userId === useAuthStateStore.getState().userId) return;
    useAuthStateStore.setState({ userId: undefined });
    // Without its storage the app still works online.
    await switchStorageUser(userId ?? null).catch(() => undefined);
    useAuthStateStore.setState({ userId });
  }));
}

/**
 * Auth reports a stored session only after a network request, so the user whose data is on this device is restored
 * without waiting for it, as when offline. Every request waits for Auth, and its refusal deletes that data.
 * Resolves with whether a user was restored.
 */
export async function observeAuthState(auth: Auth): Promise<boolean> {
  const storedUserId = await findStoredUserId().catch(() => null);
  if (storedUserId) await switchUser(storedUserId);
  onAuthStateChanged(auth, (user) => void switchUser(user?.uid ?? null));
  return storedUserId !== null;
}

export async function signOutUser(auth: Auth): Promise<void> {
  // Auth signs out only after its first request has ended, and the stored data must not wait for that.
  if (!auth.currentUser && useAuthStateStore.getState().userId) void switchUser(undefined);
  await signOut(auth);
  await switchUser(null);
}
