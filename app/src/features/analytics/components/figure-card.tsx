import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useWrappingColumnStyle } from '@/components/ui/word-wrap';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { TONES, type Tone } from '@/theme/theme';
import { useStyles } from './figure-card.styles';

const MIN_CARD_WIDTH = 130;

interface FigureCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  value: string;
  badge?: ReactNode;
  captions: string[];
  isSelected?: boolean;
  /** Makes the card a radio button. */
  onPress?: () => void;
}

export function FigureCard({
  icon,
  tone,
  title,
  value,
  badge,
  captions,
  isSelected,
  onPress,
}: FigureCardProps): ReactNode {
  const styles = useStyles();
  const direction = useDirection();
  const isWideLayout = useIsWideLayout();
  const columnStyle = useWrappingColumnStyle(MIN_CARD_WIDTH);
  const style = [styles.card, columnStyle, isWideLayout && styles.wideCard, isSelected && styles.selected];
  const content = (
    <>
      <Row gap="xs">
        <Icon name={icon} color={TONES[tone].foreground} size={16} />
        <Text variant="secondary" weight="semibold" flex>
          {title}
        </Text>
      </Row>
      <Row justify="space-between" wrap>
        <Text variant="title">{value}</Text>
        {badge}
      </Row>
      {captions.map((caption) => (
        <Text key={caption} variant="caption" color="textMuted" direction={direction}>
          {caption}
        </Text>
      ))}
    </>
  );
  return onPress ? (
    <Pressable role="radio" aria-checked={isSelected} onPress={onPress} style={style}>
      {content}
    </Pressable>
  ) : (
    <View role="group" aria-label={title} style={style}>
      {content}
    </View>
  );
}
