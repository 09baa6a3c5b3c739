import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/theme';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Pressable } from './pressable';
import { Column } from './stack';
import { useStyles } from './switch.styles';
import { Text } from './text';

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

function SwitchTrack({ value, disabled }: Pick<SwitchProps, 'value' | 'disabled'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
}

export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      feedback="dim"
      style={styles.target}
    >
      <SwitchTrack value={value} disabled={disabled} />
    </Pressable>
  );
}

interface SwitchRowProps extends SwitchProps {
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Disables the switch and replaces `description`. */
  disabledReason?: string;
  /** Adds the padding and divider of a ListRow, for use in a list or a RowGroup. */
  isInset?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  tone,
  value,
  onValueChange,
  disabled,
  disabledReason,
  isInset,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const isDisabled = disabled || Boolean(disabledReason);
  const detail = disabledReason ?? description;
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      feedback={isInset ? 'highlight' : 'dim'}
      style={[styles.row, isInset && styles.inset]}
    >
      {icon && <IconTile icon={icon} tone={disabledReason ? 'neutral' : tone} />}
      <Column flex>
        <Text variant="label">{label}</Text>
        {detail ? (
          <Text variant="secondary" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <SwitchTrack value={value} disabled={isDisabled} />
    </Pressable>
  );
}
