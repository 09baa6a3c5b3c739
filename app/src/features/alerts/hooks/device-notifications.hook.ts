import { HOUR_MS } from '@tafaddal/domain';
import { useMutation, useQuery, type FetchQueryOptions, type QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/toast.store';
import { callOperation } from '@/infrastructure/api/operation-client';
import { hasErrorReason } from '@/infrastructure/api/operation-error';
import { useDependencies, type AppDependencies } from '@/infrastructure/dependencies';
import { getPermission, HAS_LOCAL_NOTIFICATIONS, requestPermission } from '../services/device-notifications';

/** `turnOn` helps in `off` and `failed`. `not_configured` means that the deployment has no push. */
type DeviceStatus = 'loading' | 'on' | 'off' | 'failed' | 'denied' | 'needs_install' | 'unsupported' | 'not_configured';

interface DeviceNotifications {
  status: DeviceStatus;
  /** Call it from a press handler: a browser asks for permission only then. */
  turnOn: () => void;
  isTurningOn: boolean;
}

async function syncDevice(client: QueryClient, { firebase, pushGateway }: AppDependencies): Promise<DeviceStatus> {
  const permission = await getPermission();
  if (permission === 'unsupported') return permission;
  if (!HAS_LOCAL_NOTIFICATIONS) {
    const { publicKey } = await client.ensureQueryData({
      queryKey: ['getPushPublicKey'],
      queryFn: () => callOperation(firebase, 'getPushPublicKey', {}),
    });
    if (!publicKey) return 'not_configured';
    if (permission === 'granted') await pushGateway?.register(publicKey);
  }
  if (permission === 'undetermined') return 'off';
  return permission === 'granted' ? 'on' : permission;
}

function useDeviceQueryOptions(): FetchQueryOptions<DeviceStatus> {
  const dependencies = useDependencies();
  return {
    queryKey: ['deviceNotifications'],
    queryFn: ({ client }) => syncDevice(client, dependencies),
    // Any other status can change in the system's settings, so it is read again on each return to the app.
    staleTime: ({ state }) => (state.data === 'on' ? HOUR_MS : 0),
  };
}

/** Resubmits a permitted device's subscription at each start, because browsers replace subscriptions without notice. */
export function usePushRegistration(): void {
  const { data: permission } = useQuery({ queryKey: ['notificationPermission'], queryFn: getPermission });
  useQuery({ ...useDeviceQueryOptions(), enabled: permission === 'granted' });
}

/** Whether notifications reach this device, and the action that turns them on. */
export function useDeviceNotifications(): DeviceNotifications {
  const { data: status = 'loading', isError, refetch } = useQuery(useDeviceQueryOptions());
  const { mutate, isPending } = useMutation({
    async mutationFn(permissionRequest: Promise<void>) {
      await permissionRequest;
      await refetch({ throwOnError: true });
    },
    onError: showErrorToast,
  });
  return { status: isError ? 'failed' : status, turnOn: () => mutate(requestPermission()), isTurningOn: isPending };
}

/** Returns a function that sends a push to the user's devices, after making sure that this one is among them. */
export function useTestPush(): () => Promise<void> {
  const { firebase, pushGateway } = useDependencies();
  const { refetch } = useQuery(useDeviceQueryOptions());
  return async () => {
    await refetch({ throwOnError: true });
    try {
      await callOperation(firebase, 'sendTestNotification', {});
    } catch (error) {
      // The browser may hold a subscription that its push service has ended, so the next attempt gets a new one.
      if (hasErrorReason(error, 'push_unavailable')) await pushGateway?.unregister().then(() => refetch());
      throw error;
    }
  };
}
