import type { Feature } from '@server/infrastructure/feature';
import { deploymentStatusEndpoint } from './deployment-status';

export const deploymentFeature: Feature = { endpoints: [deploymentStatusEndpoint] };
