import { createUserStore } from '@/infrastructure/storage/user-storage';

/** By project id. `open` from when this device first shows the checklist until it is completed or dismissed. */
export const useSetupStore = createUserStore<Record<string, 'open' | 'closed'>>('setup', {});
