import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useLocale } from '@/infrastructure/i18n/locale.store';
import { useSignIn } from '@/infrastructure/session/account.hook';

export function useCodeSignIn(email: string): UseMutationResult<void, Error, string> {
  const locale = useLocale();
  const verifyCode = useOperation('verifyCode');
  const signIn = useSignIn();
  return useMutation({
    async mutationFn(code) {
      // A code works once, so a retry after a failed `signIn` reuses the token.
      const { token } = verifyCode.data ?? (await verifyCode.mutateAsync({ email, code, locale }));
      await signIn(token);
    },
  });
}
