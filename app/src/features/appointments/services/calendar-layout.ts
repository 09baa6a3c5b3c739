import {
  CELL_DURATION_MIN,
  getAppointmentEnd,
  MINUTE_MS,
  type Appointment,
  type AppointmentSlot,
  type CalendarCell,
  type CalendarDay,
  type CalendarPeriod,
  type Staff,
  type WithId,
} from '@tafaddal/domain';
import { addMinutes } from 'date-fns/addMinutes';

const CELL_DURATION_MS = CELL_DURATION_MIN * MINUTE_MS;

/** A shorter appointment is drawn with this height, which is one touch target. */
export const MIN_BLOCK_HEIGHT_MIN = 20;

/** In a column of several staff members, blocks leave a margin in which a colleague's free slot can be pressed. */
const SHARED_COLUMN_FILL_RATIO = 0.92;

type TimedItem = Pick<AppointmentSlot, 'start' | 'durationMin'>;

export type CalendarRow = Pick<CalendarCell, 'start' | 'minute' | 'isRepeated'> & { endsHour: boolean };

/** `top` and `bottom` are minutes of grid height from the first row. */
export interface CalendarBlock<Item> {
  appointment: Item;
  top: number;
  bottom: number;
  laneIndex: number;
  laneCount: number;
}

export interface CalendarColumn {
  day: CalendarDay;
  staff: WithId<Staff>[];
  blocks: CalendarBlock<WithId<Appointment>>[];
}

/** Orders a repeated hour directly after its first occurrence. */
export function getRowKey({ minute, isRepeated }: CalendarCell | CalendarRow): number {
  return minute + 60 * (Math.floor(minute / 60) + Number(isRepeated));
}

export function overlapsPeriod(appointment: TimedItem, { start, end }: CalendarPeriod): boolean {
  return appointment.start < end && getAppointmentEnd(appointment) > start;
}

/** The rows that `days` share: each whole hour that is open or has an appointment, and one row for each gap. */
export function listRows(days: CalendarDay[], appointments: TimedItem[]): CalendarRow[] {
  const cells = days.flatMap((day) => day.cells);
  const usedHours = cells
    .filter(({ start, openPeriod }) => {
      const period = { start, end: addMinutes(start, CELL_DURATION_MIN) };
      return openPeriod !== null || appointments.some((appointment) => overlapsPeriod(appointment, period));
    })
    .map(({ minute }) => Math.floor(minute / 60));
  const lastHour = Math.max(...usedHours);
  const startsGap = (hour: number): boolean => hour < lastHour && usedHours.includes(hour - 1);
  const visibleCells = cells.filter(
    ({ minute }) => usedHours.includes(Math.floor(minute / 60)) || startsGap(minute / 60),
  );
  const rowsByKey = new Map(visibleCells.map((cell) => [getRowKey(cell), cell]));
  return [...rowsByKey.values()]
    .sort((first, second) => getRowKey(first) - getRowKey(second))
    .map((row, index, rows) => ({ ...row, endsHour: (rows[index + 1]?.minute ?? 0) % 60 === 0 }));
}

/** The offset of `instant` from the first row in minutes of grid height; null outside `day` or `rows`. */
export function getGridOffset(instant: Date, day: CalendarDay, rows: CalendarRow[]): number | null {
  const cell = day.cells[Math.floor((+instant - +day.start) / CELL_DURATION_MS)];
  const rowIndex = cell ? rows.findIndex((row) => getRowKey(row) === getRowKey(cell)) : -1;
  if (!cell || rowIndex === -1) return null;
  return rowIndex * CELL_DURATION_MIN + Math.round((+instant - +cell.start) / MINUTE_MS);
}

/** Each block takes the first free lane. Blocks that overlap, directly or transitively, share a `laneCount`. */
function assignLanes<Item>(blocks: Omit<CalendarBlock<Item>, 'laneIndex' | 'laneCount'>[]): CalendarBlock<Item>[] {
  let laneBottoms: number[] = [];
  return blocks
    .map((block) => {
      if (laneBottoms.every((bottom) => bottom <= block.top)) laneBottoms = [];
      const freeLaneIndex = laneBottoms.findIndex((bottom) => bottom <= block.top);
      const laneIndex = freeLaneIndex === -1 ? laneBottoms.length : freeLaneIndex;
      laneBottoms[laneIndex] = block.bottom;
      return { block, laneIndex, groupLanes: laneBottoms };
    })
    .map(({ block, laneIndex, groupLanes }) => ({ ...block, laneIndex, laneCount: groupLanes.length }));
}

/** Positions the part of each appointment that is in `day`. `appointments` is ordered by `start`. */
export function layOutBlocks<Item extends TimedItem>(
  appointments: Item[],
  day: CalendarDay,
  rows: CalendarRow[],
): CalendarBlock<Item>[] {
  const blocks = appointments
    .filter((appointment) => overlapsPeriod(appointment, day))
    .flatMap((appointment) => {
      const top = getGridOffset(new Date(Math.max(+appointment.start, +day.start)), day, rows);
      // The exclusive end can belong to a cell that is not the next row, so the last millisecond is located instead.
      const bottom = getGridOffset(new Date(Math.min(+getAppointmentEnd(appointment), +day.end) - 1), day, rows);
      if (top === null || bottom === null) return [];
      return { appointment, top, bottom: Math.max(bottom, top + MIN_BLOCK_HEIGHT_MIN) };
    });
  return assignLanes(blocks);
}

/** One column for each day and group of staff. */
export function layOutColumns(
  appointments: WithId<Appointment>[],
  { days, rows, staffGroups }: { days: CalendarDay[]; rows: CalendarRow[]; staffGroups: WithId<Staff>[][] },
): CalendarColumn[] {
  return days.flatMap((day) =>
    staffGroups.map((staff) => {
      const staffAppointments = appointments.filter(({ staffId }) => staff.some(({ id }) => id === staffId));
      return { day, staff, blocks: layOutBlocks(staffAppointments, day, rows) };
    }),
  );
}

export function getBlockWidth({ staff }: CalendarColumn, columnWidth: number, laneCount: number): number {
  return (staff.length > 1 ? columnWidth * SHARED_COLUMN_FILL_RATIO : columnWidth - 1) / laneCount;
}

/** The width of the narrowest block or column, if `columns` share `totalWidth` equally. */
export function getMinBlockWidth(columns: CalendarColumn[], totalWidth: number): number {
  const columnWidth = totalWidth / columns.length;
  return Math.min(
    columnWidth,
    ...columns.flatMap((column) => column.blocks.map(({ laneCount }) => getBlockWidth(column, columnWidth, laneCount))),
  );
}
