import type { ChannelKind } from '@tafaddal/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { ChannelIcon } from './channel-icon';
import { useStyles } from './chip.styles';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface ChipProps {
  label: string;
  /** The visible text, if it differs from the accessible `label`. Empty for a chip that shows only its icon. */
  shortLabel?: string;
  onPress: () => void;
  icon?: IconName;
  channelKind?: ChannelKind;
  leading?: ReactNode;
  /** Undefined for a chip that performs an action. */
  isSelected?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  shortLabel = label,
  onPress,
  icon,
  channelKind,
  leading,
  isSelected,
  disabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : undefined;
  return (
    <Pressable
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      onPress={onPress}
      feedback="dim"
      style={[styles.target, disabled && styles.disabled]}
    >
      {({ hovered }) => (
        <View style={[styles.pill, hovered && styles.hovered, isSelected && styles.selected]}>
          {leading}
          {channelKind && <ChannelIcon kind={channelKind} color={color} />}
          {icon && <Icon name={icon} size={16} color={color} />}
          {shortLabel ? (
            <Text variant="secondary" color={color} numberOfLines={1}>
              {shortLabel}
            </Text>
          ) : null}
        </View>
      )}
    </Pressable>
  );
}

interface ChipRowProps {
  /** Wraps onto further lines. By default the row scrolls, through the horizontal padding of its parent. */
  wrap?: boolean;
  /** The accessible name of the group. */
  label?: string;
}

export function ChipRow({ wrap, label, children }: PropsWithChildren<ChipRowProps>): ReactNode {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  if (wrap) {
    return (
      <View role="group" aria-label={label} style={styles.wrappingRow}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      // A mouse needs the scrollbar to scroll horizontally.
      showsHorizontalScrollIndicator={isWideLayout}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}
