import type { Metric } from '@tafaddal/domain';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/theme/theme';

export const METRIC_APPEARANCE: Record<Metric, { icon: IconName; tone: Tone; isIncreaseGood: boolean }> = {
  conversations: { icon: 'chatbubbles-outline', tone: 'primary', isIncreaseGood: true },
  newCustomers: { icon: 'person-add-outline', tone: 'success', isIncreaseGood: true },
  assistantResolved: { icon: 'sparkles', tone: 'assistant', isIncreaseGood: true },
  handovers: { icon: 'swap-horizontal', tone: 'warning', isIncreaseGood: false },
};
