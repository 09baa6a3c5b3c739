import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView as ControllerAvoidingView } from 'react-native-keyboard-controller';

export { KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

/** Fills its parent and ends above the keyboard. `bottomInset` is bottom padding that the keyboard may cover. */
export function KeyboardAvoidingView({
  bottomInset = 0,
  children,
}: PropsWithChildren<{ bottomInset?: number }>): ReactNode {
  return (
    <ControllerAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {children}
    </ControllerAvoidingView>
  );
}
