import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Tone } from '@/theme/theme';
import { Button, type ButtonAction } from './button';
import { useStyles } from './empty-state.styles';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column } from './stack';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.texts}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}
