import { lazy, type ComponentProps, type ComponentType } from 'react';

export function loadDeferredComponents(): Promise<typeof import('./deferred-components')> {
  return import('./deferred-components');
}

type DeferredComponents = Awaited<ReturnType<typeof loadDeferredComponents>>;
type DeferredComponent<Name extends keyof DeferredComponents> = ComponentType<ComponentProps<DeferredComponents[Name]>>;

/** Returns a component that suspends until the deferred chunk has loaded. */
export function createLazyComponent<Name extends keyof DeferredComponents>(name: Name): DeferredComponents[Name] {
  const component = lazy(async () => ({ default: (await loadDeferredComponents())[name] as DeferredComponent<Name> }));
  return component as unknown as DeferredComponents[Name];
}
