import type { Metric, MetricComparison } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import { Pressable } from '@/components/ui/pressable';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { ChangeBadge } from './change-badge';
import { METRIC_APPEARANCE } from './metric-appearance';
import { useStyles } from './metric-card.styles';

const MIN_CARD_WIDTH = 130;

interface MetricCardProps {
  metric: Metric;
  comparison: MetricComparison;
  isSelected: boolean;
  onPress: () => void;
}

export function MetricCard({ metric, comparison, isSelected, onPress }: MetricCardProps): ReactNode {
  const { t } = useTranslation('analytics');
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const minWidth = MIN_CARD_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  const { formatNumber } = useFormatters();
  const { icon, tone, isIncreaseGood } = METRIC_APPEARANCE[metric];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { minWidth }, isWideLayout && styles.wideCard, isSelected && styles.selected]}
    >
      <Row gap="sm">
        <IconTile icon={icon} tone={tone} size={32} />
        <Text variant="secondary" weight="semibold" flex>
          {t(`metrics.${metric}`)}
        </Text>
      </Row>
      <Column>
        <View style={[styles.figures, isWideLayout && styles.wideFigures]}>
          <Text variant="display">{formatNumber(comparison.current)}</Text>
          <ChangeBadge changePercent={comparison.changePercent} isIncreaseGood={isIncreaseGood} />
        </View>
        <Text variant="caption" color="textMuted">
          {t('previous', { value: formatNumber(comparison.previous) })}
        </Text>
      </Column>
    </Pressable>
  );
}
