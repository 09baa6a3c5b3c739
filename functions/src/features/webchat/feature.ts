import type { Feature } from '@server/infrastructure/feature';
import { webchatEndpoint } from './webchat-endpoint';

export const webchatFeature: Feature = { endpoints: [webchatEndpoint] };
