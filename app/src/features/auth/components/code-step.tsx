import { CODE_LENGTH } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { useAndroidBack } from '@/components/ui/android-back.hook';
import { Button } from '@/components/ui/button';
import { CodeField } from '@/components/ui/code-field';
import { Column } from '@/components/ui/stack';
import { hasErrorReason } from '@/infrastructure/api/operation-error';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCodeSignIn } from '../hooks/code-sign-in.hook';
import type { PendingCode } from '../services/sign-in.store';
import { OnboardingLayout } from './onboarding-layout';
import { ResendCodeButton } from './resend-code-button';

export function CodeStep({ email, sentAtMs, onBack }: PendingCode & { onBack: () => void }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const signIn = useCodeSignIn(email);
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const signInError = signIn.error ? getErrorMessage(signIn.error) : undefined;
  useAndroidBack(onBack);

  function changeCode(nextCode: string): void {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    setIsIncomplete(false);
    if (nextCode.length === CODE_LENGTH) signIn.mutate(nextCode);
    else signIn.reset();
  }

  function submitCode(): void {
    if (code.length < CODE_LENGTH) setIsIncomplete(true);
    else if (!signIn.isPending) signIn.mutate(code);
  }

  return (
    <OnboardingLayout title={t('code.title')} message={t('code.message', { email: isolateLtr(email) })} onBack={onBack}>
      <CodeField
        autoFocus
        label={t('code.label')}
        hint={t('code.hint')}
        error={isIncomplete ? t('code.incomplete') : signInError}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      <Column gap="sm">
        <Button
          label={hasErrorReason(signIn.error, 'unavailable') ? t('common:actions.retry') : t('code.submit')}
          isLoading={signIn.isPending}
          onPress={submitCode}
        />
        <ResendCodeButton email={email} sentAtMs={sentAtMs} onCodeSent={() => changeCode('')} />
      </Column>
    </OnboardingLayout>
  );
}
