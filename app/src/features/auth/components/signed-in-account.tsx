import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCurrentUser } from '@/infrastructure/session/session.hook';
import { useSignOutFlow } from '../hooks/sign-out.hook';

/** The current address and Sign out, for screens from which Settings cannot be opened. */
export function SignedInAccount({ onOpenProfile }: { onOpenProfile?: () => void }): ReactNode {
  const { t } = useTranslation(['auth', 'navigation']);
  const { email } = useCurrentUser();
  const { confirmSignOut } = useSignOutFlow('signOut');
  return (
    <Column>
      <Text variant="secondary" color="textMuted" direction="ltr" align="center" numberOfLines={1}>
        {email}
      </Text>
      <Row justify="center" wrap>
        {onOpenProfile && (
          <Button variant="text" size="compact" label={t('navigation:titles.Profile')} onPress={onOpenProfile} />
        )}
        <Button variant="text" size="compact" label={t('signOut.action')} onPress={confirmSignOut} />
      </Row>
    </Column>
  );
}
