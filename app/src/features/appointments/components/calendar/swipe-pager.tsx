import type { PropsWithChildren, ReactNode } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import { Column } from '@/components/ui/stack';
import { useDirection } from '@/infrastructure/i18n/locale.store';

const ACTIVATION_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 40;

/** Calls `onSwipe` with 1 for a swipe against the reading direction, and with -1 for one along it. */
export function SwipePager({ onSwipe, children }: PropsWithChildren<{ onSwipe: (step: 1 | -1) => void }>): ReactNode {
  const isRtl = useDirection() === 'rtl';
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX, pointerType }, isCompleted) => {
      // A mouse drag ends with a click, which would book a slot.
      if (!isCompleted || pointerType === PointerType.MOUSE || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      const isRightward = translationX > 0;
      onSwipe(isRightward === isRtl ? 1 : -1);
    });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Column flex collapsable={false}>
          {children}
        </Column>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
