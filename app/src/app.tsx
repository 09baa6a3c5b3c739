import type { ReactNode } from 'react';
import { UiProvider } from './components/ui/ui-provider';
import { DependenciesContext, type AppDependencies } from './infrastructure/dependencies';
import { ScreenBoundary } from './navigation/components/screen-boundary';
import { DeferredQueryContext } from './navigation/lazy-component';
import { AppFlow } from './shell/app-flow';
import { DEFERRED_QUERY } from './shell/deferred-query';

/** Render it after `startApp` has resolved. */
export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <UiProvider>
        <ScreenBoundary>
          <DeferredQueryContext value={DEFERRED_QUERY}>
            <AppFlow />
          </DeferredQueryContext>
        </ScreenBoundary>
      </UiProvider>
    </DependenciesContext>
  );
}
