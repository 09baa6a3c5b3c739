import type { Conversation, WithId } from '@tafaddal/domain';
import { defineTask } from '@server/infrastructure/tasks/task';

/** Whose data is erased. It holds only ids. */
export interface ErasureSubject {
  customerId: string;
  conversations: WithId<Pick<Conversation, 'channelId' | 'channelKind'>>[];
}

export const PURGE_CUSTOMER_DATA = defineTask<{ subject: ErasureSubject }>('purgeCustomerData');
