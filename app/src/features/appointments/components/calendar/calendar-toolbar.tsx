import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { DateTimeField } from '@/components/ui/date-time-field';
import { IconButton } from '@/components/ui/icon-button';
import { MenuPanel } from '@/components/ui/menu-panel';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column, Row } from '@/components/ui/stack';
import { useWrappingColumnStyle } from '@/components/ui/word-wrap';
import type { CalendarRange } from '@/features/appointments/hooks/calendar-range.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { CalendarFilters, type CalendarFiltersProps } from './calendar-filters';
import { useStyles } from './calendar-toolbar.styles';

const MIN_DATE_WIDTH = 100;

/** One row. On a phone the view and the filters are in a menu. */
export function CalendarToolbar({ range, ...filterProps }: CalendarFiltersProps & { range: CalendarRange }): ReactNode {
  const { view, date, days, today, showAdjacentPeriod, showDate, showView } = range;
  const { t } = useTranslation(['appointments', 'common']);
  const styles = useStyles();
  const dateStyle = useWrappingColumnStyle(MIN_DATE_WIDTH);
  const isWideLayout = useIsWideLayout();
  const { formatLocalDate } = useProjectFormatters();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isFiltered = filterProps.filter.staffId !== null || filterProps.filter.includesCancelled;

  function formatRange(): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    if (view === 'day') return formatLocalDate(date, isCurrentYear ? 'weekdayDayMonthShort' : 'dayMonthYear');
    if (!isCurrentYear) return formatLocalDate(date, 'monthYear');
    const labels = days.map((day) => formatLocalDate(day.date, 'dayMonth'));
    return `${labels[0]} – ${labels.at(-1)}`;
  }

  const viewControl = (
    <SegmentedControl
      label={t('calendar.view')}
      options={(['day', 'week'] as const).map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
      value={view}
      onChange={(nextView) => {
        setIsMenuOpen(false);
        showView(nextView);
      }}
    />
  );
  const filters = (
    <CalendarFilters
      {...filterProps}
      onChange={(filter) => {
        setIsMenuOpen(false);
        filterProps.onChange(filter);
      }}
    />
  );

  return (
    <View style={[styles.toolbar, isWideLayout && styles.wideToolbar]}>
      <Row wrap flex={!isWideLayout} style={isWideLayout && styles.wideNavigation}>
        <Column flex style={dateStyle}>
          <DateTimeField
            isLabelHidden
            mode="date"
            label={t('calendar.goToDate')}
            value={date}
            valueLabel={formatRange()}
            onChange={showDate}
          />
        </Column>
        <Row>
          <IconButton
            icon="chevron-back"
            label={t(`calendar.previous.${view}`)}
            onPress={() => showAdjacentPeriod(-1)}
          />
          <Button variant="text" size="compact" label={t('common:days.today')} onPress={() => showDate(undefined)} />
          <IconButton icon="chevron-forward" label={t(`calendar.next.${view}`)} onPress={() => showAdjacentPeriod(1)} />
        </Row>
      </Row>
      {isWideLayout ? (
        <Row flex>
          {viewControl}
          <View style={styles.filters}>{filters}</View>
        </Row>
      ) : (
        <IconButton
          icon="options-outline"
          variant={isFiltered ? 'primary' : 'plain'}
          label={t('calendar.options')}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <MenuPanel title={t('calendar.options')} onClose={() => setIsMenuOpen(false)}>
          <Column padding="lg" gap="lg">
            {viewControl}
            {filters}
          </Column>
        </MenuPanel>
      )}
    </View>
  );
}
