import { SECOND_MS } from '@tafaddal/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCodeRequest } from '../hooks/code-sign-in.hook';
import type { PendingCode } from '../services/sign-in.store';

// A new code replaces the previous one, whose e-mail may still be in transit.
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendCodeButton({ email, sentAtMs, onCodeSent }: PendingCode & { onCodeSent: () => void }): ReactNode {
  const { t } = useTranslation('auth');
  const requestCode = useCodeRequest();
  // Timers pause while the user is in their mail app, so the countdown compares instants.
  const [now, setNow] = useState(Date.now);
  const remainingSeconds = Math.ceil((RESEND_DELAY_MS - Math.max(0, now - sentAtMs)) / SECOND_MS);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  function reportCodeSent(): void {
    showToast({ message: t('code.resent') });
    onCodeSent();
  }

  if (remainingSeconds > 0) {
    return (
      <Column padding="md">
        <Text color="textMuted" align="center">
          {t('code.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
        </Text>
      </Column>
    );
  }
  return (
    <Button
      variant="text"
      label={t('code.resend')}
      isLoading={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: reportCodeSent, onError: showErrorToast })}
    />
  );
}
