import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Easing, Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useStyles } from './modal-layer.styles';
import { TransparentModal } from './transparent-modal';

const ENTER_DURATION_MS = 160;
const ENTER_DISTANCE = 24;

interface ModalLayerProps {
  /** The accessible name of the dialog. */
  label: string;
  placement: 'center' | 'bottom' | 'side' | 'fill';
  /** Called on Escape, on Android's back button and on a press outside the panel. */
  onClose: () => void;
  panelStyle?: StyleProp<ViewStyle>;
}

/** A backdrop and a panel above the app, open while mounted. */
export function ModalLayer({
  label,
  placement,
  onClose,
  panelStyle,
  children,
}: PropsWithChildren<ModalLayerProps>): ReactNode {
  const styles = useStyles();
  const direction = useDirection();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: ENTER_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [progress]);

  const startOffset = placement === 'side' && direction === 'rtl' ? -ENTER_DISTANCE : ENTER_DISTANCE;
  const offset = progress.interpolate({ inputRange: [0, 1], outputRange: [startOffset, 0] });
  const transform = placement === 'side' ? [{ translateX: offset }] : [{ translateY: offset }];

  return (
    <TransparentModal
      label={label}
      onClose={onClose}
      toastPlacement={placement === 'bottom' ? 'overHeader' : undefined}
    >
      <View dir={direction} onAccessibilityEscape={onClose} style={[styles.container, styles[`${placement}Container`]]}>
        {/* A responder and not a Pressable, so that the backdrop never receives the keyboard focus. */}
        <Animated.View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[styles.backdrop, { opacity: progress }]}
        />
        <Animated.View style={[styles.panel, styles[`${placement}Panel`], panelStyle, { transform }]}>
          {children}
        </Animated.View>
      </View>
    </TransparentModal>
  );
}
