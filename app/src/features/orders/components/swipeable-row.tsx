import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { TONES, type Tone } from '@/theme/theme';
import { useTheme } from '@/theme/theme.hook';
import { ACTION_WIDTH, useStyles } from './swipeable-row.styles';

const ACTIVATION_DISTANCE = 10;
const TIMING = { duration: 160 };

interface SwipeableRowProps {
  actions: { label: string; icon: IconName; tone: Tone; onPress: () => void }[];
  /** True from the start of a drag until the row has closed. Setting it to false closes the row. */
  isSwiped: boolean;
  onSwipedChange: (isSwiped: boolean) => void;
}

/** The actions are at the row's end. ReanimatedSwipeable cannot mirror, because its left actions receive no clicks. */
export function SwipeableRow({
  actions,
  isSwiped,
  onSwipedChange,
  children,
}: PropsWithChildren<SwipeableRowProps>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const openSign = useDirection() === 'rtl' ? 1 : -1;
  const openDistance = actions.length * ACTION_WIDTH;
  const distance = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: openSign * distance.get() }] }));

  useEffect(() => (isSwiped ? () => distance.set(withTiming(0, TIMING)) : undefined), [isSwiped, distance]);

  const closeRow = (): void => {
    'worklet';
    distance.set(
      withTiming(0, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onSwipedChange, false);
      }),
    );
  };
  const panGesture = Gesture.Pan()
    .enabled(actions.length > 0)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onSwipedChange, true))
    .onChange(({ changeX }) => distance.set(clamp(distance.get() + openSign * changeX, 0, openDistance)))
    .onEnd(({ translationX }) => {
      const isOpening = openSign * translationX > 0 && distance.get() > ACTION_WIDTH / 2;
      if (isOpening) distance.set(withTiming(openDistance, TIMING));
      else closeRow();
    });
  const tapGesture = Gesture.Tap().enabled(isSwiped).onStart(closeRow);

  return (
    <View style={styles.row}>
      {/* Buttons in a closed row would be invisible tab stops. */}
      <View style={styles.actions}>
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
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
