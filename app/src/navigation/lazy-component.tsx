import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { createContext, useEffect, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { LoadingState } from '@/components/ui/loading-state';
import { showErrorToast } from '@/components/ui/toast.store';
import { toOperationError } from '@/infrastructure/api/operation-error';
import { useRequiredContext } from '@/infrastructure/required-context.hook';
import { RecoveryScreen } from './screens/recovery.screen';

/**
 * The shell augments this with `components`: the type of the module that it defers.
 * @public
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface DeferredRegistry {}

type DeferredComponents = DeferredRegistry['components'];
type ComponentName = keyof DeferredComponents;
type DeferredProps<Name extends ComponentName> = ComponentProps<DeferredComponents[Name]> & object;

interface ChunkState {
  /** Null while the chunk is loading. */
  chunkError: Error | null;
  onRetry: () => void;
}

/** The query that imports the deferred chunk. */
export const DeferredQueryContext = createContext<UseQueryOptions<DeferredComponents> | null>(null);

function ScreenFallback({ chunkError, onRetry }: ChunkState): ReactNode {
  return chunkError ? <RecoveryScreen onRetry={onRetry} /> : <LoadingState />;
}

/** Opening the sheet again retries the import. */
function SheetFallback({ chunkError, onClose }: ChunkState & { onClose?: () => void }): null {
  useEffect(() => {
    if (!chunkError) return;
    showErrorToast(toOperationError(chunkError));
    onClose?.();
  }, [chunkError, onClose]);
  return null;
}

/**
 * Returns a component that renders `Fallback` until the deferred chunk has loaded. While `startsImport` returns false
 * it waits for the preload, so that the chunk does not delay its screen's first paint.
 */
export function createLazyComponent<Name extends ComponentName>(
  name: Name,
  Fallback: ComponentType<DeferredProps<Name> & ChunkState> = ScreenFallback,
  { startsImport }: { startsImport?: (props: DeferredProps<Name>) => boolean } = {},
): DeferredComponents[Name] {
  function LazyComponent(props: DeferredProps<Name>): ReactNode {
    const {
      data: components,
      error,
      refetch,
    } = useQuery({
      ...useRequiredContext(DeferredQueryContext, 'DeferredQueryContext'),
      enabled: startsImport?.(props) ?? true,
    });
    if (!components) return <Fallback {...props} chunkError={error} onRetry={refetch} />;
    const Component = components[name] as ComponentType<typeof props>;
    return <Component {...props} />;
  }
  return LazyComponent as DeferredComponents[Name];
}

export function createLazySheet<Name extends ComponentName>(name: Name): DeferredComponents[Name] {
  return createLazyComponent(name, SheetFallback);
}
