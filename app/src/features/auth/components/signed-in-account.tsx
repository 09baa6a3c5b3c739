import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useSignOut } from '@/infrastructure/session/account.hook';
import { useCurrentUser } from '@/infrastructure/session/session.hook';

/** The current address and Sign out, for screens from which Profile cannot be opened. */
export function SignedInAccount(): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = useCurrentUser();
  const signOut = useSignOut();
  return (
    <Row justify="center" wrap>
      <Text variant="secondary" color="textMuted" direction="ltr" numberOfLines={1}>
        {email}
      </Text>
      <Button variant="text" size="compact" label={t('signOut.action')} onPress={signOut} />
    </Row>
  );
}
