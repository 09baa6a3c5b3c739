import { getLocalDate, getRevision, type Staff, type WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useStaffColorNames } from '@/features/appointments/hooks/staff-colors.hook';
import { findLeastUsedColor } from '@/features/appointments/services/staff-colors';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { sortStaffByName } from '@/infrastructure/session/staff-order';
import { AffectedAppointments } from '../affected-appointments';
import { StaffColorDot } from './staff-color-dot';
import { StaffFormSheet } from './staff-form-sheet';

function StaffRow({ staff, onEdit }: { staff: WithId<Staff>; onEdit: () => void }): ReactNode {
  const { t } = useTranslation('appointments');
  const { mutate, isPending, variables, error } = useOperation('saveStaff');
  const { id: staffId, displayName, hasAccount } = staff;
  const { formatLocalDate } = useFormatters();
  const colorNames = useStaffColorNames();
  const colorName = colorNames.get(staffId);
  // Stored with `bookable`, so that the switch does not shift the colours that colleagues were assigned.
  const color = colorName ?? findLeastUsedColor(colorNames.values());
  const today = getLocalDate(new Date(), useProject().timezone);
  const [nextTimeOff] =
    staff.timeOff?.filter(({ to }) => to >= today).sort((first, second) => first.from.localeCompare(second.from)) ?? [];
  const timeOffDates =
    nextTimeOff && [...new Set([nextTimeOff.from, nextTimeOff.to])].map((date) => formatLocalDate(date, 'dayMonth'));
  return (
    <ListRow
      title={displayName}
      subtitle={t(hasAccount ? 'staff.hasAccount' : 'staff.noAccount')}
      leading={<StaffColorDot colorName={colorName} />}
      trailing={<Icon name="create-outline" color="textMuted" />}
      onPress={onEdit}
      actions={
        <Switch
          label={t('staff.bookable', { name: displayName })}
          value={isPending ? variables.bookable : staff.bookable}
          onValueChange={(bookable) =>
            !isPending && mutate({ staffId, displayName, bookable, color, expectedRevision: getRevision(staff) })
          }
        />
      }
    >
      {timeOffDates && <Text variant="secondary">{t('staff.nextTimeOff', { dates: timeOffDates.join(' – ') })}</Text>}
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
  // A snapshot, so that the form stays the same while its record is being deleted.
  const [openForm, setOpenForm] = useState<{ staff?: WithId<Staff> } | null>(null);
  return (
    <Sheet
      title={t('staff.title')}
      footer={<Button flex icon="add" label={t('staff.add')} onPress={() => setOpenForm({})} />}
      onClose={onClose}
    >
      <AffectedAppointments />
      <Text color="textMuted">{t('staff.description')}</Text>
      <QueryState query={staffQuery}>
        {(directory) => (
          <RowGroup>
            {sortStaffByName(directory.filter(({ active }) => active)).map((staff) => (
              <StaffRow key={staff.id} staff={staff} onEdit={() => setOpenForm({ staff })} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      {openForm && <StaffFormSheet staff={openForm.staff} onClose={() => setOpenForm(null)} />}
    </Sheet>
  );
}
