import { addLocalDays, getLocalDate, LIMITS, type TimeOff } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { DateTimeField } from '@/components/ui/date-time-field';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';

/** Edits the field `timeOff` of the enclosing form. */
export function TimeOffEditor(): ReactNode {
  const { t } = useTranslation(['appointments', 'projects', 'common']);
  const { timezone } = useProject();
  const { value: timeOff, onChange } = useFormField<TimeOff[]>('timeOff');

  function addPeriod(): void {
    const tomorrow = addLocalDays(getLocalDate(new Date(), timezone), 1);
    onChange([...timeOff, { from: tomorrow, to: tomorrow }]);
  }

  function replacePeriod(index: number, ...periods: TimeOff[]): void {
    onChange([...timeOff.slice(0, index), ...periods, ...timeOff.slice(index + 1)]);
  }

  return (
    <Section
      title={t('staff.timeOff')}
      description={t('staff.timeOffHint')}
      action={{
        label: t('common:actions.add'),
        disabled: timeOff.length >= LIMITS.timeOffPerStaff,
        onPress: addPeriod,
      }}
    >
      {timeOff.map(({ from, to }, index) => (
        <Row key={index} gap="sm" align="flex-end">
          <Row flex gap="sm" align="flex-start">
            <DateTimeField
              flex
              mode="date"
              label={t('projects:exceptions.from')}
              value={from}
              onChange={(date) => replacePeriod(index, { from: date, to: from === to || date > to ? date : to })}
            />
            <DateTimeField
              flex
              mode="date"
              label={t('projects:exceptions.to')}
              value={to}
              error={to < from ? t('projects:exceptions.endsBeforeStart') : undefined}
              onChange={(date) => replacePeriod(index, { from, to: date })}
            />
          </Row>
          <IconButton
            icon="trash-outline"
            color="textMuted"
            label={t('staff.removeTimeOff')}
            onPress={() => replacePeriod(index)}
          />
        </Row>
      ))}
    </Section>
  );
}
