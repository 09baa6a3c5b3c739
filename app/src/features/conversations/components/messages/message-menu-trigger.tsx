import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable as NativePressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from './message.styles';

interface MessageMenuTriggerProps {
  isOutgoing: boolean;
  /** Undefined for a message that has no actions. */
  onOpen: (() => void) | undefined;
}

/** Wraps a bubble. A long press opens the menu, as does a button beside it that appears on hover or focus. */
export function MessageMenuTrigger({
  isOutgoing,
  onOpen,
  children,
}: PropsWithChildren<MessageMenuTriggerProps>): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const isButtonVisible = isHovered || isFocused;
  return (
    <NativePressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onOpen}
      onPointerEnter={({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === 'mouse')}
      onPointerLeave={() => setIsHovered(false)}
      style={[styles.bubbleRow, isOutgoing && styles.outgoingBubbleRow]}
    >
      {children}
      {onOpen && (
        <Pressable
          aria-label={t('messages.menu')}
          onPress={onOpen}
          onAccessibilityTap={onOpen}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.menuButton,
            isOutgoing ? styles.outgoingMenuButton : styles.incomingMenuButton,
            !isButtonVisible && styles.hiddenMenuButton,
          ]}
        >
          {isButtonVisible && <Icon name="ellipsis-horizontal" size={18} color="textMuted" />}
        </Pressable>
      )}
    </NativePressable>
  );
}
