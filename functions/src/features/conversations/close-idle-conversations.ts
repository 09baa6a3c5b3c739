import type { ScheduledJob } from '@server/infrastructure/feature';
import { applyDeadlines } from './apply-deadlines';

export const closeIdleConversations: ScheduledJob = {
  name: 'closeIdleConversations',
  schedule: 'every 1 hours',
  run: (dependencies) => applyDeadlines(dependencies, 'closeDueAt', { type: 'close' }),
};
