import type { Feature } from '@server/infrastructure/feature';
import { deleteSavedReply, saveSavedReply } from './saved-reply-operations';

export const savedRepliesFeature: Feature = { operations: [deleteSavedReply, saveSavedReply] };
