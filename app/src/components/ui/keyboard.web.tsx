// A browser keeps the focused field visible itself, and react-native-keyboard-controller would load reanimated.
import type { PropsWithChildren, ReactNode } from 'react';
import { Column } from './stack';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView } from 'react-native';

export function KeyboardAvoidingView({ children }: PropsWithChildren): ReactNode {
  return <Column flex>{children}</Column>;
}
