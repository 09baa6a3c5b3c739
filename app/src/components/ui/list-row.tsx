import type { ColorName } from '@tafaddal/domain';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type Role } from 'react-native';
import { Icon } from './icon';
import { useStyles } from './list-row.styles';
import { Pressable } from './pressable';
import { Text } from './text';

export interface ListRowProps {
  title?: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** The line limit of the title and of the subtitle. */
  lineCount?: number;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** Controls at the end of the row, outside its pressable area. */
  actions?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  role?: Role;
  /** The accessible name. Defaults to the row's text. */
  label?: string;
  testID?: string;
}

/** `children` are rendered below the title and the subtitle. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  lineCount = 2,
  leading,
  trailing,
  actions,
  hasChevron,
  hasDivider = true,
  isSelected,
  label,
  testID,
  children,
  ...pressableProps
}: PropsWithChildren<ListRowProps>): ReactNode {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  // The pressable area ends before `actions`, so the row draws the highlight across its whole width.
  const hoverProps = actions
    ? ({ feedback: 'dim', onHoverIn: () => setIsHovered(true), onHoverOut: () => setIsHovered(false) } as const)
    : undefined;
  const selectionProps =
    pressableProps.role === 'radio' || pressableProps.role === 'checkbox'
      ? { 'aria-checked': Boolean(isSelected) }
      : { 'aria-current': isSelected || undefined, accessibilityState: { selected: isSelected } };
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" color={titleColor} numberOfLines={lineCount}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="secondary" color="textMuted" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="outline" />}
    </>
  );

  return (
    <View
      style={[styles.row, hasDivider && styles.divider, isHovered && styles.hovered, isSelected && styles.selected]}
      testID={testID}
    >
      {pressableProps.onPress ? (
        <Pressable
          {...pressableProps}
          {...selectionProps}
          {...hoverProps}
          aria-label={label}
          style={[styles.content, pressableProps.disabled && styles.disabled]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
      {isSelected && <View style={styles.selectionBar} />}
    </View>
  );
}
