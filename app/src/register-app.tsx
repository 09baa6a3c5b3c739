import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { UiProvider } from './components/ui/ui-provider';
import { DependenciesContext, type AppDependencies } from './infrastructure/dependencies';
import { observeDeviceState } from './infrastructure/network/device-state';
import { AppFlow } from './navigation/app-flow';
import { ScreenBoundary } from './navigation/components/screen-boundary';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <UiProvider>
        <ScreenBoundary>
          <AppFlow />
        </ScreenBoundary>
      </UiProvider>
    </DependenciesContext>
  );
}

export function registerApp(dependencies: AppDependencies): void {
  observeDeviceState();
  registerRootComponent(() => <App dependencies={dependencies} />);
}
