import { getLocalDate, LIMITS, type HoursException } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import type { HoursExceptionDraft } from '../hooks/hours-exception-form.hook';
import { listHolidayPresets } from '../services/holiday-presets';
import { findCurrentVersion } from '../services/hours-exceptions';
import { DEFAULT_HOURS } from '../services/weekly-hours';
import { HoursExceptionSheet } from './hours-exception-sheet';

/** Lists the exceptions that have not ended, and offers the holidays that have none. */
export function HoursExceptionsSection(): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { formatLocalDate } = useFormatters();
  const { hours, hoursExceptions = [], timezone } = useProject();
  const [draft, setDraft] = useState<HoursExceptionDraft | null>(null);
  const today = getLocalDate(new Date(), timezone);
  const exceptions = hoursExceptions.filter(({ to }) => to >= today);
  const isFull = exceptions.length >= LIMITS.hoursExceptionCount;
  const presets = listHolidayPresets(today, hours.length > 0 ? hours : DEFAULT_HOURS).filter(
    ({ exception }) => !isFull && !findCurrentVersion(exceptions, exception),
  );

  const formatDates = ({ from, to }: HoursException): string =>
    from === to ? formatLocalDate(to) : `${formatLocalDate(from, 'dayMonth')} – ${formatLocalDate(to)}`;

  return (
    <Section
      title={t('exceptions.title')}
      description={t(isFull ? 'exceptions.limitReached' : 'exceptions.description')}
      action={{
        label: t('common:actions.add'),
        disabled: isFull,
        onPress: () => setDraft({ initialValues: { name: '', from: today, to: today, hours: [] } }),
      }}
    >
      {exceptions.length > 0 && (
        <RowGroup>
          {exceptions.map((exception) => (
            <ListRow
              key={exception.from + exception.to}
              title={exception.name}
              subtitle={formatDates(exception)}
              trailing={exception.hours.length === 0 && <Badge icon="moon-outline" label={t('hours.closed')} />}
              hasChevron
              onPress={() => setDraft({ initialValues: exception, original: exception })}
            />
          ))}
        </RowGroup>
      )}
      {presets.length > 0 && (
        <ChipRow wrap label={t('exceptions.presetsLabel')}>
          {presets.map(({ key, exception }) => (
            <Chip
              key={key}
              icon="add"
              label={t(`exceptions.presets.${key}`)}
              onPress={() => setDraft({ initialValues: exception, isPreset: true })}
            />
          ))}
        </ChipRow>
      )}
      {draft && <HoursExceptionSheet draft={draft} onClose={() => setDraft(null)} />}
    </Section>
  );
}
