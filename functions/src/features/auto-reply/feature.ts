import type { Feature } from '@server/infrastructure/feature';
import { generateAssistantReply } from './generate-assistant-reply';
import { previewAssistantReply } from './preview-assistant-reply';

export const autoReplyFeature: Feature = { operations: [previewAssistantReply], tasks: [generateAssistantReply] };
