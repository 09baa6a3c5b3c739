import { useEffect, useEffectEvent, useRef, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { getGridOffset, type CalendarRow } from '../services/calendar-layout';
import type { CalendarRange } from './calendar-range.hook';
import { useGridMetrics } from './grid-metrics.hook';

const SCROLL_MARGIN_MIN = 45;

interface GridScrollOptions {
  range: CalendarRange;
  rows: CalendarRow[];
  selectedStart: Date | undefined;
  isMeasured: boolean;
}

/** Returns ScrollView props that open the grid at the current time, and bring `selectedStart` into view. */
export function useGridScroll({
  range: { days, now },
  rows,
  selectedStart,
  isMeasured,
}: GridScrollOptions): ScrollViewProps & { ref: Ref<ScrollView> } {
  const { minuteHeight } = useGridMetrics();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const findOffset = (instant: Date): number | undefined =>
    days.flatMap((day) => getGridOffset(instant, day, rows) ?? [])[0];
  const selectedOffset = selectedStart && findOffset(selectedStart);

  const scrollToOffset = useEffectEvent((offset: number) => {
    viewportRef.current.top = Math.max(0, offset - SCROLL_MARGIN_MIN) * minuteHeight;
    scrollViewRef.current?.scrollTo({ y: viewportRef.current.top, animated: false });
  });
  const scrollToNow = useEffectEvent(() => {
    // Between two shifts `now` has no row, so the next row of the day is used.
    const cells = days.find(({ start, end }) => now >= start && now < end)?.cells ?? [];
    const [offset] = cells.filter(({ start }) => start >= now).flatMap(({ start }) => findOffset(start) ?? []);
    scrollToOffset(findOffset(now) ?? offset ?? 0);
  });
  const scrollIntoView = useEffectEvent((offset: number) => {
    const { top, height } = viewportRef.current;
    const isVisible = offset * minuteHeight >= top && (offset + SCROLL_MARGIN_MIN) * minuteHeight <= top + height;
    if (!isVisible) scrollToOffset(offset);
  });

  useEffect(() => {
    if (isMeasured) scrollToNow();
  }, [isMeasured]);
  useEffect(() => {
    if (isMeasured && selectedOffset !== undefined) scrollIntoView(selectedOffset);
  }, [isMeasured, selectedOffset]);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      viewportRef.current.top = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
  };
}
