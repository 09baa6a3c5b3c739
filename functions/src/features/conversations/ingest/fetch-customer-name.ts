import { ProviderError } from '../../../infrastructure/channels/provider-error';
import { CHANNELS } from '../../../infrastructure/firestore/collections';
import { readDocument } from '../../../infrastructure/firestore/read';
import { getDocumentRef } from '../../../infrastructure/firestore/references';
import { defineTaskHandler } from '../../../infrastructure/tasks/task-handler';
import { readProviderConnection } from '../../channels/channel-routes';
import { fillCustomerDetails } from '../../customers/fill-customer-details';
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
