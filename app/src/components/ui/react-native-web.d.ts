import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** Web only: the direction in which react-native-web resolves the logical styles of descendants. */
    dir?: 'ltr' | 'rtl';
  }

  interface PressableProps {
    /** Web only. */
    onKeyDown?: (event: { key: string; preventDefault(): void }) => void;
  }
}
