import { fillCustomerDetails } from '@server/features/customers/fill-customer-details';
import { ProviderError } from '@server/infrastructure/channels/provider-error';
import { CHANNELS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { readProviderConnection } from '@server/shared/channel-routes';
import { FETCH_CUSTOMER_NAME } from '../tasks';

export const fetchCustomerName = defineTaskHandler(FETCH_CUSTOMER_NAME, async (context) => {
  const { channelId, customerId, customerExternalId } = context.payload;
  const channel = await readDocument(getDocumentRef(context.projectRef, CHANNELS, channelId));
  const connection = channel && (await readProviderConnection(context, channel));
  try {
    const name = await connection?.adapter.fetchProfileName?.(connection.credentials, customerExternalId);
    if (name) await fillCustomerDetails(context, customerId, { name });
  } catch (error) {
    // Meta routinely withholds a profile.
    if (!(error instanceof ProviderError) || error.isRetryable) throw error;
  }
});
