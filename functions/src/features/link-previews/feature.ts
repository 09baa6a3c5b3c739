import type { Feature } from '@server/infrastructure/feature';
import { buildLinkPreview } from './build-link-preview';

export const linkPreviewsFeature: Feature = { tasks: [buildLinkPreview] };
