import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/components/ui/announcement.hook';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useDebouncedValue } from '@/infrastructure/debounced-value.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { useStyles } from './message.styles';

/** The conversation's listener can report a message shortly before the list receives it. */
const DISPLAY_DELAY_MS = 400;

interface NewMessageMarkerProps {
  /** The position of the first unseen message, relative to the viewport. */
  position: 'above' | 'below' | 'unloaded';
  isLoading: boolean;
  onPress: () => void;
}

export function NewMessageMarker({ position, isLoading, onPress }: NewMessageMarkerProps): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'messages' });
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isShown = useDebouncedValue(true, DISPLAY_DELAY_MS, false);
  useAnnouncement(isShown ? t('newMessage') : undefined);
  if (!isShown) return null;
  if (position === 'unloaded' && !isOnline) {
    return <Notice variant="banner" tone="warning" message={t('newMessageOffline')} />;
  }
  return (
    <View role="status" style={styles.newMessageMarker}>
      <Button
        size="compact"
        icon={position === 'below' ? 'arrow-down' : 'arrow-up'}
        label={t('newMessage')}
        isLoading={isLoading}
        onPress={onPress}
        style={styles.newMessageButton}
      />
    </View>
  );
}
