import { mergeShifts, type HoursRange } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useShiftFormatter } from '../hooks/shift-formatter.hook';
import {
  appendShift,
  copyToOpenDays,
  getShifts,
  MAX_SHIFTS_PER_DAY,
  openDay,
  setShifts,
  type Shift,
} from '../services/weekly-hours';
import { useStyles } from './day-hours-editor.styles';
import { ShiftEditor } from './shift-editor';

interface DayHoursEditorProps {
  day: number;
  hours: HoursRange[];
  onChange: (hours: HoursRange[]) => void;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export function DayHoursEditor({ day, hours, onChange, isExpanded, onExpandedChange }: DayHoursEditorProps): ReactNode {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const dayName = useFormatters().formatWeekday(day);
  const formatShifts = useShiftFormatter();
  const shifts = getShifts(hours, day);
  const mergedShifts = getShifts(mergeShifts(hours), day);
  const isOpen = shifts.length > 0;
  const isEditing = isOpen && isExpanded;

  const changeShifts = (nextShifts: Shift[]): void => onChange(setShifts(hours, [day], nextShifts));

  function setIsOpen(shouldOpen: boolean): void {
    onChange(shouldOpen ? openDay(hours, day) : setShifts(hours, [day], []));
    if (shouldOpen) onExpandedChange(true);
  }

  return (
    <Column role="group" aria-label={dayName} style={styles.day}>
      <ListRow
        title={dayName}
        subtitle={formatShifts(mergedShifts)}
        lineCount={MAX_SHIFTS_PER_DAY}
        hasDivider={false}
        aria-expanded={isEditing}
        trailing={isOpen && <Icon name={isEditing ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />}
        actions={<Switch label={t('hours.openOn', { day: dayName })} value={isOpen} onValueChange={setIsOpen} />}
        onPress={() => (isOpen ? onExpandedChange(!isExpanded) : setIsOpen(true))}
      />
      {isEditing && (
        <Column gap="sm" style={styles.shifts}>
          {shifts.map((shift, index) => (
            <ShiftEditor
              key={index}
              shift={shift}
              onChange={(changedShift) => changeShifts(shifts.map((other) => (other === shift ? changedShift : other)))}
              onRemove={shifts.length > 1 ? () => changeShifts(shifts.filter((other) => other !== shift)) : undefined}
            />
          ))}
          {mergedShifts.length < shifts.length && (
            <Text variant="secondary" color="warning">
              {t('hours.shiftsJoined')}
            </Text>
          )}
          <Row wrap justify="space-between">
            <Button
              variant="text"
              size="compact"
              icon="add"
              label={t('hours.addShift')}
              disabled={shifts.length >= MAX_SHIFTS_PER_DAY}
              onPress={() => changeShifts(appendShift(shifts))}
            />
            <Button
              variant="text"
              size="compact"
              icon="copy-outline"
              label={t('hours.copyToOpenDays')}
              onPress={() => onChange(copyToOpenDays(hours, day))}
            />
          </Row>
        </Column>
      )}
      <Divider />
    </Column>
  );
}
