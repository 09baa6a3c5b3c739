import type { Feature } from '@server/infrastructure/feature';
import { assistantAsk } from './assistant-ask';
import { cancelAction } from './cancel-action';
import { confirmAction } from './confirm-action';

export const assistantFeature: Feature = { operations: [assistantAsk, cancelAction, confirmAction] };
