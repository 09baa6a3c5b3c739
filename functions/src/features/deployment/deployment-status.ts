import { OperationError } from '@tafaddal/domain';
import { createKeyedHash, isSameSecret } from '@server/infrastructure/hash';
import { getForwardedAddresses } from '@server/infrastructure/http/client-ip';
import { defineJsonEndpoint, requireBearerToken } from '@server/infrastructure/http/json-endpoint';
import type { Settings } from '@server/infrastructure/settings';

/** What `npm run check:deployment` can learn only from a deployed function. */
export interface DeploymentStatus {
  canSignTokens: boolean;
  forwardedAddresses: string[];
  trustedProxyCount: number;
  /** An IANA release, such as `2026c`. */
  zoneDataVersion: string;
}

export function createStatusToken({ SIGNING_SECRET }: Settings): string {
  return createKeyedHash(SIGNING_SECRET, 'deploymentStatus');
}

export const deploymentStatusEndpoint = defineJsonEndpoint({
  name: 'deploymentStatus',
  async handle({ auth, settings }, request, response) {
    if (!isSameSecret(requireBearerToken(request), createStatusToken(settings))) {
      throw new OperationError('unauthenticated', 'The Bearer token is not derived from SIGNING_SECRET');
    }
    response.json({
      canSignTokens: await auth.createCustomToken('deployment-check').then(Boolean, () => false),
      forwardedAddresses: getForwardedAddresses(request),
      trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
      zoneDataVersion: process.versions.tz ?? '',
    } satisfies DeploymentStatus);
  },
});
