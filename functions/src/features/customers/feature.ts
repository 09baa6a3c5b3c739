import type { Feature } from '@server/infrastructure/feature';
import { propagateCustomerDetails } from './propagate-customer-details';
import { saveCustomer } from './save-customer';
import { searchCustomers } from './search-customers';

export const customersFeature: Feature = {
  operations: [saveCustomer, searchCustomers],
  tasks: [propagateCustomerDetails],
};
