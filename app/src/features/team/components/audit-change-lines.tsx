import { isolateText, type AuditChange, type AuditEvent, type AuditField, type AuditValue } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

/** Their values hold dates as `YYYY-MM-DD` and times as `HH:mm`. */
const SCHEDULE_FIELDS: AuditField[] = ['hours', 'hoursExceptions'];

function ChangeLine({ change }: { change: AuditChange }): ReactNode {
  const { field, label, day, before, after } = change;
  const { t } = useTranslation('team', { keyPrefix: 'audit' });
  const { formatLocalDate, formatNumber, formatTimeOfDay, formatWeekday } = useFormatters();
  const textProps = { variant: 'secondary', direction: useDirection() } as const;
  const fieldLabel = day === undefined ? t(`fields.${field}`) : formatWeekday(day);
  const title = label ? `${isolateText(label)} · ${fieldLabel}` : fieldLabel;

  function formatValue(value: AuditValue): string {
    if (value === null) return t('values.closed');
    if (typeof value === 'boolean') return t(value ? 'values.yes' : 'values.no');
    if (typeof value === 'number') return formatNumber(value);
    if (!SCHEDULE_FIELDS.includes(field)) return isolateText(value.replaceAll(/\n+/g, ' · '));
    return value
      .replaceAll(/\d{4}-\d\d-\d\d/g, (date) => formatLocalDate(date))
      .replaceAll(/\d\d:\d\d/g, (time) => formatTimeOfDay(time))
      .replaceAll(/ ?– ?/g, ' – ');
  }

  // A weekday without hours is closed, which is a value to show.
  if (field !== 'hours' && (before === null || after === null)) {
    return (
      <Text {...textProps} color={after === null ? 'danger' : 'textMuted'}>
        {after === null ? t('deletedField', { field: title }) : title}: {formatValue(after ?? before)}
      </Text>
    );
  }
  return (
    <Column>
      <Text {...textProps} color="textMuted" weight="semibold">
        {title}
      </Text>
      <Text {...textProps} color="danger">
        {t('before')}: {formatValue(before)}
      </Text>
      <Text {...textProps} color="success">
        {t('after')}: {formatValue(after)}
      </Text>
    </Column>
  );
}

export function AuditChangeLines({ event }: { event: AuditEvent }): ReactNode {
  const { t } = useTranslation('team');
  const { changes = [], omittedChangeCount = 0, subjectLabel } = event;
  // Of an added or deleted record, the event's sentence has the name, and a switch that is off says nothing.
  const isRedundant = ({ before, after }: AuditChange): boolean =>
    [before, after].every((value) => value === null || value === false || value === subjectLabel);
  return (
    <>
      {changes.map((change, index) => !isRedundant(change) && <ChangeLine key={index} change={change} />)}
      {omittedChangeCount > 0 && (
        <Text variant="secondary" color="textMuted">
          {t('audit.omitted', { total: omittedChangeCount })}
        </Text>
      )}
    </>
  );
}
