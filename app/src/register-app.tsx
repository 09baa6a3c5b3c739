import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import type { AppDependencies } from './infrastructure/dependencies';
import { startApp } from './start-app';

export function registerApp(dependencies: AppDependencies): void {
  const startup = startApp(dependencies.firebase);

  registerRootComponent(function Root(): ReactNode {
    // An inline require evaluates the screens' modules in a later task, while the requests of `startApp` are in flight.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { App } = require('./app') as typeof import('./app');
    const [isStarted, setIsStarted] = useState(false);
    useEffect(() => void startup.then(() => setIsStarted(true)), []);
    return isStarted && <App dependencies={dependencies} />;
  });
}
