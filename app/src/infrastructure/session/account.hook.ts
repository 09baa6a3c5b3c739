import { OperationError, type User } from '@tafaddal/domain';
import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import { REQUEST_TIMEOUT_MS } from '../api/operation-client';
import { toOperationError } from '../api/operation-error';
import { useFirebase } from '../dependencies';
import { signOutUser } from './auth-state.store';
import { useCurrentUser } from './session.hook';
import { getUserReference } from './session.service';

type ProfileChanges = Partial<Pick<User, 'displayName' | 'locale' | 'lastProjectId' | 'notificationSettings'>>;

/** Gives a Firebase SDK request the timeout and the error type of an operation. */
function awaitRequest(request: Promise<unknown>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new OperationError('unavailable', `no response within timeoutMs=${REQUEST_TIMEOUT_MS}`)),
      REQUEST_TIMEOUT_MS,
    );
    request
      .then(() => resolve())
      .catch((error: unknown) => reject(toOperationError(error)))
      .finally(() => clearTimeout(timer));
  });
}

/** Returns a function that signs in with the custom token from `verifyCode`. */
export function useSignIn(): (token: string) => Promise<void> {
  const { auth } = useFirebase();
  return (token) => awaitRequest(signInWithCustomToken(auth, token));
}

/** Signing out also deletes the user's cached data, drafts and queued sends. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useFirebase();
  return () => signOutUser(auth);
}

export function useUpdateProfile(): UseMutationResult<void, OperationError, ProfileChanges> {
  const { firestore } = useFirebase();
  const userId = useCurrentUser().id;
  return useMutation({
    async mutationFn(changes) {
      // The SDK would hold an offline write in memory only, and lose it on a restart.
      if (!onlineManager.isOnline()) throw new OperationError('unavailable', `cannot update userId=${userId} offline`);
      const reference = getUserReference(firestore, userId);
      await awaitRequest(firestore.connect().then((connection) => connection.updateDocument(reference, changes)));
    },
  });
}
