import { listAuditCategories, type AuditCategory } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { SelectField } from '@/components/ui/select-field';
import { Column, Row } from '@/components/ui/stack';
import { useWrappingColumnStyle } from '@/components/ui/word-wrap';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { sortStaffByName } from '@/infrastructure/session/staff-order';
import { useMembers } from '../hooks/team.hook';
import type { AuditFilter } from '../services/team.service';

const MIN_FIELD_WIDTH = 120;

interface AuditFiltersProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilters({ filter, onChange }: AuditFiltersProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'audit' });
  const { data: staff = [] } = useStaff();
  const { data: members } = useMembers();
  const personOptions = sortStaffByName(staff.filter(({ hasAccount }) => hasAccount)).map(
    ({ id, displayName, active }) => ({
      value: id,
      label: displayName,
      description: active ? members?.find((member) => member.id === id)?.invitedEmail : t('formerMember'),
    }),
  );
  const categoryOptions = listAuditCategories().map((value) => ({ value, label: t(`categories.${value}`) }));
  const columnStyle = useWrappingColumnStyle(MIN_FIELD_WIDTH);
  return (
    <Row gap="sm" wrap>
      <Column flex style={columnStyle}>
        <SelectField
          label={t('person')}
          options={[{ value: '', label: t('everyone') }, ...personOptions]}
          value={filter.actorUserId ?? ''}
          onChange={(value) => onChange({ ...filter, actorUserId: value || undefined })}
        />
      </Column>
      <Column flex style={columnStyle}>
        <SelectField<AuditCategory | ''>
          label={t('category')}
          options={[{ value: '', label: t('allCategories') }, ...categoryOptions]}
          value={filter.category ?? ''}
          onChange={(value) => onChange({ ...filter, category: value || undefined })}
        />
      </Column>
    </Row>
  );
}
