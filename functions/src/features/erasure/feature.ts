import type { Feature } from '@server/infrastructure/feature';
import { eraseCustomer, purgeCustomerData } from './erase-customer';
import { findErasedConversations } from './find-erased-conversations';

export const erasureFeature: Feature = {
  operations: [eraseCustomer, findErasedConversations],
  tasks: [purgeCustomerData],
};
