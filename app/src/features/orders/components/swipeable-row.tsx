import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { TONES, type Tone } from '@/theme/theme';
import { useTheme } from '@/theme/theme.hook';
import { useStyles } from './swipeable-row.styles';

const ACTION_WIDTH = 96;

interface SwipeableRowProps {
  actions: { label: string; icon: IconName; tone: Tone; onPress: () => void }[];
  /** True from the start of a drag until the row has closed. Setting it to false closes the row. */
  isSwiped: boolean;
  onSwipedChange: (isSwiped: boolean) => void;
}

/** On the web, Swipeable opens only in a left-to-right layout, and only its right actions receive clicks. */
export function SwipeableRow({
  actions,
  isSwiped,
  onSwipedChange,
  children,
}: PropsWithChildren<SwipeableRowProps>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const direction = useDirection();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

  // Swipeable measures the container when a drag starts. Buttons in a closed row would be invisible tab stops.
  const renderActions = (): ReactNode => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isSwiped &&
        actions.map(({ label, icon, tone, onPress }) => (
          <Pressable
            key={label}
            feedback="dim"
            style={[styles.action, { backgroundColor: colors[TONES[tone].foreground] }]}
            onPress={() => {
              onSwipedChange(false);
              onPress();
            }}
          >
            <Icon name={icon} size={22} color="background" />
            <Text variant="secondary" weight="semibold" color="background" align="center">
              {label}
            </Text>
          </Pressable>
        ))}
    </View>
  );

  return (
    <View dir="ltr">
      <Swipeable
        ref={swipeableRef}
        enabled={actions.length > 0}
        overshootRight={false}
        rightThreshold={ACTION_WIDTH / 2}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => onSwipedChange(true)}
        onSwipeableClose={() => onSwipedChange(false)}
      >
        <View dir={direction} style={styles.content}>
          {children}
        </View>
      </Swipeable>
    </View>
  );
}
