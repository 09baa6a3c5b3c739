import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from './standing-note.styles';

interface StandingNoteProps {
  note: string | undefined;
  /** Only a `card` shows more than one line. */
  variant?: 'card' | 'banner' | 'line';
  onPress?: () => void;
}

export function StandingNote({ note, variant = 'card', onPress }: StandingNoteProps): ReactNode {
  const { t } = useTranslation('customers');
  const styles = useStyles();
  if (!note) return null;

  const isFull = variant === 'card';
  const style = [styles.note, styles[variant]];
  const content = (
    <>
      <Icon name="bookmark" size={14} color="note" />
      <Text variant="secondary" color="note" numberOfLines={isFull ? undefined : 1} style={styles.text}>
        {isFull ? note : note.replace(/\s*\n\s*/g, ' · ')}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Pressable aria-label={`${t('note')}: ${note}`} feedback="dim" onPress={onPress} style={style}>
      {content}
    </Pressable>
  );
}
