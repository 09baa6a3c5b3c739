import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/date-time-field';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Row } from '@/components/ui/stack';
import type { CalendarRange } from '@/features/appointments/hooks/calendar-range.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useStyles } from './calendar-toolbar.styles';

/** `children` are the filter chips. */
export function CalendarToolbar({ range, children }: PropsWithChildren<{ range: CalendarRange }>): ReactNode {
  const { view, date, days, today, showAdjacentPeriod, showDate, showView } = range;
  const { t } = useTranslation(['appointments', 'common']);
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { formatLocalDate } = useProjectFormatters();

  function formatRange(): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    if (view === 'day') return formatLocalDate(date, isCurrentYear ? 'weekdayDayMonthShort' : 'dayMonthYear');
    if (!isCurrentYear) return formatLocalDate(date, 'monthYear');
    const labels = days.map((day) => formatLocalDate(day.date, 'dayMonth'));
    return `${labels[0]} – ${labels.at(-1)}`;
  }

  return (
    <View style={[styles.toolbar, isWideLayout && styles.wideToolbar]}>
      <Row style={isWideLayout && styles.wideNavigation}>
        <DateTimeField
          flex
          isLabelHidden
          mode="date"
          label={t('calendar.goToDate')}
          value={date}
          valueLabel={formatRange()}
          onChange={showDate}
        />
        <IconButton icon="chevron-back" label={t(`calendar.previous.${view}`)} onPress={() => showAdjacentPeriod(-1)} />
        <Button variant="text" size="compact" label={t('common:days.today')} onPress={() => showDate(undefined)} />
        <IconButton icon="chevron-forward" label={t(`calendar.next.${view}`)} onPress={() => showAdjacentPeriod(1)} />
      </Row>
      <Row flex={isWideLayout}>
        <SegmentedControl
          label={t('calendar.view')}
          options={(['day', 'week'] as const).map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
          value={view}
          onChange={showView}
        />
        <View style={styles.filters}>{children}</View>
      </Row>
    </View>
  );
}
