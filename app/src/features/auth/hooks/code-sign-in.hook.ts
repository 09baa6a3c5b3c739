import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useLocale } from '@/infrastructure/i18n/locale.store';
import { useSignIn } from '@/infrastructure/session/account.hook';
import { clearPendingCode, useSignInStore } from '../services/sign-in.store';

/** The mutation's variable is the e-mail address. Its success opens the code step. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const locale = useLocale();
  const requestCode = useOperation('requestCode');
  return useMutation({
    async mutationFn(email) {
      await requestCode.mutateAsync({ email, locale, deviceToken: useSignInStore.getState().deviceToken });
      useSignInStore.setState({ pendingCode: { email, sentAtMs: Date.now() } });
    },
  });
}

export function useCodeSignIn(email: string): UseMutationResult<void, Error, string> {
  const locale = useLocale();
  const verifyCode = useOperation('verifyCode');
  const signIn = useSignIn();
  return useMutation({
    async mutationFn(code) {
      const input = { email, code, locale, deviceToken: useSignInStore.getState().deviceToken };
      // A code works once, so a retry after a failed `signIn` reuses the token.
      const { token, deviceToken } = verifyCode.data ?? (await verifyCode.mutateAsync(input));
      useSignInStore.setState({ deviceToken });
      await signIn(token);
      clearPendingCode();
    },
  });
}
