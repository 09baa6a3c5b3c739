import { systemClock } from '@tafaddal/functions/src/infrastructure/clock';
import { replayAbandonedTasks } from '@tafaddal/functions/src/infrastructure/tasks/abandoned-tasks';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { runMain } from './run-main';

runMain(async () => {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('GCLOUD_PROJECT must name the Firebase project');
  const db = getFirestore(initializeApp({ projectId }));
  const replayedCount = await replayAbandonedTasks({ db, clock: systemClock });
  console.log(`Enqueued ${replayedCount} abandoned tasks of GCLOUD_PROJECT=${projectId}`);
  await db.terminate();
});
