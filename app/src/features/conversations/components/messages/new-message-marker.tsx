import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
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
  /** Loads one page, or scrolls to the message. One press repeats it until the message is loaded. */
  onSeek: () => void;
}

export function NewMessageMarker({ position, isLoading, onSeek }: NewMessageMarkerProps): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'messages' });
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isShown = useDebouncedValue(true, DISPLAY_DELAY_MS, false);
  useAnnouncement(isShown ? t('newMessage') : undefined);

  const isSeekingRef = useRef(false);
  function seekMessage(): void {
    isSeekingRef.current = position === 'unloaded';
    onSeek();
  }
  const continueSeeking = useEffectEvent(seekMessage);
  useEffect(() => {
    if (isSeekingRef.current && !isLoading) continueSeeking();
  }, [isLoading]);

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
        onPress={seekMessage}
        style={styles.newMessageButton}
      />
    </View>
  );
}
