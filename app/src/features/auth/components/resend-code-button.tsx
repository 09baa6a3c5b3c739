import { SECOND_MS } from '@tafaddal/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useLocale } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

// A new code replaces the previous one, whose e-mail may still be in transit.
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendCodeButton({ email, onCodeSent }: { email: string; onCodeSent: () => void }): ReactNode {
  const { t } = useTranslation('auth');
  const locale = useLocale();
  // Timers pause while the user is in their mail app, so the countdown compares instants.
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = Math.ceil((RESEND_DELAY_MS - Math.max(0, now - sentAt)) / SECOND_MS);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const requestCode = useOperation('requestCode', {
    onError: showErrorToast,
    onSuccess() {
      setSentAt(Date.now());
      showToast({ message: t('code.resent') });
      onCodeSent();
    },
  });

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
      onPress={() => requestCode.mutate({ email, locale })}
    />
  );
}
