import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { UiProvider } from './components/ui/ui-provider';
import { DependenciesContext, type AppDependencies } from './infrastructure/dependencies';
import { initializeI18n } from './infrastructure/i18n/i18n';
import { observeDeviceState } from './infrastructure/network/device-state';
import { ScreenBoundary } from './navigation/components/screen-boundary';
import { DeferredQueryContext } from './navigation/lazy-component';
import { resources } from './resources';
import { AppFlow } from './shell/app-flow';
import { DEFERRED_QUERY } from './shell/deferred-query';

initializeI18n(resources);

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

export function registerApp(dependencies: AppDependencies): void {
  observeDeviceState();
  registerRootComponent(() => <App dependencies={dependencies} />);
}
