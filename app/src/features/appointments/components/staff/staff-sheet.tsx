import { getRevision, type Staff, type WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { sortStaffByName } from '@/infrastructure/session/staff-order';
import { StaffNameSheet } from './staff-name-sheet';

function StaffRow({ staff, onRename }: { staff: WithId<Staff>; onRename: () => void }): ReactNode {
  const { t } = useTranslation('appointments');
  const { mutate, isPending, variables, error } = useOperation('saveStaff');
  const { id: staffId, displayName, hasAccount } = staff;
  return (
    <ListRow
      title={displayName}
      subtitle={t(hasAccount ? 'staff.hasAccount' : 'staff.noAccount')}
      leading={<Avatar name={displayName} seed={staffId} size={40} />}
      actions={
        <>
          {!hasAccount && (
            <IconButton
              icon="create-outline"
              color="textMuted"
              label={`${t('staff.rename')}: ${displayName}`}
              onPress={onRename}
            />
          )}
          <Switch
            label={t('staff.bookable', { name: displayName })}
            value={isPending ? variables.bookable : staff.bookable}
            onValueChange={(bookable) =>
              !isPending && mutate({ staffId, displayName, bookable, expectedRevision: getRevision(staff) })
            }
          />
        </>
      }
    >
      {error && (
        <Text role="alert" variant="secondary" color="danger">
          {getErrorMessage(error)}
        </Text>
      )}
    </ListRow>
  );
}

export function StaffSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('appointments');
  const staffQuery = useStaff();
  const [nameForm, setNameForm] = useState<{ staffId?: string } | null>(null);
  return (
    <Sheet
      title={t('staff.title')}
      footer={<Button flex icon="add" label={t('staff.add')} onPress={() => setNameForm({})} />}
      onClose={onClose}
    >
      <Text color="textMuted">{t('staff.description')}</Text>
      <QueryState query={staffQuery}>
        {(directory) => (
          <RowGroup>
            {sortStaffByName(directory.filter(({ active }) => active)).map((staff) => (
              <StaffRow key={staff.id} staff={staff} onRename={() => setNameForm({ staffId: staff.id })} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      {nameForm && (
        <StaffNameSheet
          staff={staffQuery.data?.find(({ id }) => id === nameForm.staffId)}
          onClose={() => setNameForm(null)}
        />
      )}
    </Sheet>
  );
}
