import instrumentedFunctions from '@tafaddal/dev/harness/instrumented-functions';
import { FUNCTIONS_REGION } from '@tafaddal/domain';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';

export = {
  ...instrumentedFunctions,
  // The Firestore emulator delivers an event only after the previous one is acknowledged. Acknowledging it at once runs
  // the tasks concurrently, as a deployment does.
  runTask: onDocumentCreated({ region: FUNCTIONS_REGION, document: 'projects/{projectId}/tasks/{taskId}' }, (event) => {
    instrumentedFunctions.runTask.run(event).catch(console.error);
  }),
};
