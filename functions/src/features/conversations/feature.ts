import type { Feature } from '@server/infrastructure/feature';
import { addNote } from './add-note';
import { assignConversation } from './assign-conversation';
import { closeConversation } from './close-conversation';
import { closeConversations } from './close-conversations';
import { closeIdleConversations } from './close-idle-conversations';
import { dismissDeliveryFailures } from './dismiss-delivery-failures';
import { dismissRecordDraft } from './dismiss-record-draft';
import { importHistoryBatch } from './history/import-history-batch';
import { fetchCustomerName } from './ingest/fetch-customer-name';
import { replayInboundEvents } from './ingest/replay-inbound-events';
import { markConversationRead } from './mark-conversation-read';
import { mergeCustomers } from './merge-customers';
import { recoverStalledConversations } from './recover-stalled-conversations';
import { returnConversationToAssistant } from './return-conversation-to-assistant';
import { sendMessage, startConversation } from './send-message';
import { setCustomerBlocked } from './set-customer-blocked';
import { takeOverConversation } from './take-over-conversation';

export const conversationsFeature: Feature = {
  operations: [
    addNote,
    assignConversation,
    closeConversation,
    closeConversations,
    dismissDeliveryFailures,
    dismissRecordDraft,
    markConversationRead,
    mergeCustomers,
    returnConversationToAssistant,
    sendMessage,
    setCustomerBlocked,
    startConversation,
    takeOverConversation,
  ],
  tasks: [fetchCustomerName, importHistoryBatch, replayInboundEvents],
  jobs: [closeIdleConversations, recoverStalledConversations],
};
