import { defineTask } from '@server/infrastructure/tasks/task';

export const PROPAGATE_CUSTOMER_DETAILS = defineTask<{ customerId: string }>('propagateCustomerDetails');
