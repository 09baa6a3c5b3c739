import { useState, type ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Spinner } from '@/components/ui/spinner';
import { DeleteAccountDialog } from '@/features/auth/components/delete-account-dialog';
import { useSignOutFlow } from '@/features/auth/hooks/sign-out.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function AccountSection(): ReactNode {
  const { t } = useTranslation(['auth', 'settings']);
  const signOut = useSignOutFlow('signOut');
  const signOutEverywhere = useSignOutFlow('signOutEverywhere');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Section title={t('settings:account')}>
      <RowGroup>
        <ListRow
          title={t('signOut.action')}
          leading={<IconTile icon="log-out-outline" />}
          onPress={signOut.confirmSignOut}
        />
        <ListRow
          title={t('signOutEverywhere.action')}
          subtitle={t('signOutEverywhere.description')}
          leading={<IconTile icon="phone-portrait-outline" />}
          trailing={signOutEverywhere.isPending && <Spinner />}
          onPress={signOutEverywhere.confirmSignOut}
        />
        <ListRow
          title={t('deletion.action')}
          titleColor="danger"
          leading={<IconTile icon="trash-outline" tone="danger" />}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      {isConfirmingDeletion && <DeleteAccountDialog onClose={() => setIsConfirmingDeletion(false)} />}
    </Section>
  );
}
