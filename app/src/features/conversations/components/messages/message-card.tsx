import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useStyles } from './message.styles';

interface MessageCardProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  role?: 'button' | 'link';
  onPress?: () => void;
}

/** A link preview, a file, a location or a placeholder inside a bubble. */
export function MessageCard({ leading, title, subtitle, role, onPress }: MessageCardProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Column style={styles.cardTexts}>
        <Text variant="secondary" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </>
  );
  if (!onPress) return <View style={styles.card}>{content}</View>;
  return (
    <Pressable role={role} onPress={onPress} style={styles.card}>
      {content}
    </Pressable>
  );
}
