import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useDependencies } from '@/infrastructure/dependencies';
import { dismissNotifications } from '../services/device-notifications';

/** Used while signed out, so it covers every way in which a session ends. A failure is retried on reconnection. */
export function useEndNotifications(client: QueryClient): void {
  const { pushGateway } = useDependencies();
  useQuery(
    {
      queryKey: ['endNotifications'],
      queryFn: () => Promise.all([pushGateway?.unregister(), dismissNotifications()]),
      staleTime: Infinity,
    },
    client,
  );
}
