import { useState, type ReactNode } from 'react';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { DeleteAccountDialog } from '@/features/auth/components/delete-account-dialog';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useSignOut } from '@/infrastructure/session/account.hook';

export function AccountSection(): ReactNode {
  const { t } = useTranslation(['auth', 'settings']);
  const signOut = useSignOut();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Section title={t('settings:account')}>
      <RowGroup>
        <ListRow title={t('signOut.action')} leading={<IconTile icon="log-out-outline" />} onPress={confirmSignOut} />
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
