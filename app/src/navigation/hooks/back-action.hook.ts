import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';

/** Undefined for the stack's first screen. Unlike `canGoBack`, it follows routes that are removed with their project. */
export function useBackAction(): (() => void) | undefined {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useNavigationState(({ routes }) => routes[0]?.key === key) ? undefined : navigation.goBack;
}
