import { SECOND_MS } from '@tafaddal/domain';
import {
  createStatusToken,
  type DeploymentStatus,
} from '@tafaddal/functions/src/features/deployment/deployment-status';
import type { Settings } from '@tafaddal/functions/src/infrastructure/settings';
import type { CheckResult } from './check-result';

/** The release that moved Morocco to UTC. */
const MIN_ZONE_DATA_VERSION = '2026c';

function checkTokenSigning({ canSignTokens }: DeploymentStatus): CheckResult {
  if (canSignTokens) return { state: 'passed', message: 'The functions can sign users in.' };
  return {
    state: 'failed',
    message:
      'Nobody can sign in. Enable the IAM Service Account Credentials API, and give the default compute service account the role Service Account Token Creator.',
  };
}

/** The request has no X-Forwarded-For of its own, so the first entry is the caller and the others are proxies. */
function checkClientAddress({ forwardedAddresses, trustedProxyCount }: DeploymentStatus): CheckResult {
  const [address, ...proxies] = forwardedAddresses;
  if (proxies.length !== trustedProxyCount) {
    return {
      state: 'failed',
      message: `Rate limits use the wrong entry of X-Forwarded-For="${forwardedAddresses.join(', ')}". Set TRUSTED_PROXY_COUNT=${proxies.length} and deploy.`,
    };
  }
  return address
    ? { state: 'passed', message: `Rate limits see this computer as ${address}.` }
    : { state: 'skipped', message: 'No X-Forwarded-For, as on the emulators, so rate limits use the socket address.' };
}

function checkZoneData({ zoneDataVersion }: DeploymentStatus): CheckResult {
  const message = `The functions have time zone data ${zoneDataVersion}.`;
  if (zoneDataVersion >= MIN_ZONE_DATA_VERSION) return { state: 'passed', message };
  return {
    state: 'failed',
    message: `${message} Morocco's move to UTC needs ${MIN_ZONE_DATA_VERSION}. Deploy again, to get Node.js 24.20 or later.`,
  };
}

export function evaluateStatus(status: DeploymentStatus): Record<string, CheckResult> {
  return {
    'Token signing': checkTokenSigning(status),
    'Client address': checkClientAddress(status),
    'Zone data': checkZoneData(status),
  };
}

export async function checkFunctions(settings: Settings): Promise<Record<string, CheckResult>> {
  const url = `${settings.FUNCTIONS_URL}/deploymentStatus`;
  const response = await fetch(url, {
    headers: { authorization: `Bearer ${createStatusToken(settings)}` },
    redirect: 'manual',
    signal: AbortSignal.timeout(30 * SECOND_MS),
  }).catch(() => null);
  const status: unknown = response?.ok && (await response.json().catch(() => null));
  if (status) return evaluateStatus(status as DeploymentStatus);
  const message =
    response?.status === 401
      ? 'The deployed SIGNING_SECRET differs from this one. Deploy again after changing a secret.'
      : `${url} gave no status. Run \`firebase deploy\`, and check FUNCTIONS_URL.`;
  return { Functions: { state: 'failed', message } };
}
