import type { NavigationAction, Router, TabNavigationState } from '@react-navigation/native';
import type { TabParamList } from '@/navigation/routes';

type TabState = TabNavigationState<TabParamList>;

function serializeParams({ routes, index }: TabState): string {
  return JSON.stringify(routes[index]?.params ?? {});
}

/** Makes `navigate` to the focused tab with other params add a history entry, so Back restores the last selection. */
export function withParamHistory<Action extends NavigationAction>(
  router: Router<TabState, Action>,
): Partial<Router<TabState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = router.getStateForAction(state, action, options);
      if (action.type !== 'NAVIGATE' || nextState?.stale !== false) return nextState;
      if (nextState.index !== state.index || serializeParams(nextState) === serializeParams(state)) return nextState;
      return { ...nextState, history: [...state.history, ...nextState.history.slice(-1)] };
    },
  };
}
