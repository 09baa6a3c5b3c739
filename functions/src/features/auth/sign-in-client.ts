import { LIMITS, type User } from '@tafaddal/domain';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { createKeyedHash } from '@server/infrastructure/hash';
import { findUserByEmail } from './users';

/** The origin of a request for one e-mail address. Each client has its own code and its own rate limits. */
export interface SignInClient {
  hash: string;
  /** A `known_` client has signed in to this account before. */
  kind: 'known_device' | 'known_ip' | 'unknown_ip';
}

type SignInRequest = Pick<Dependencies, 'db' | 'settings'> & {
  clientIp: string;
  input: { email: string; deviceToken?: string | null };
};

function hashClient({ settings, input }: SignInRequest, type: 'device' | 'ip', value: string): string {
  return createKeyedHash(settings.SIGNING_SECRET, 'sign_in_client', input.email, type, value);
}

export async function identifyClient(request: SignInRequest): Promise<SignInClient> {
  const { email, deviceToken } = request.input;
  const knownHashes = (await findUserByEmail(request, email))?.knownClientHashes ?? [];
  const deviceHash = deviceToken && hashClient(request, 'device', deviceToken);
  if (deviceHash && knownHashes.includes(deviceHash)) return { hash: deviceHash, kind: 'known_device' };
  const ipHash = hashClient(request, 'ip', request.clientIp);
  return { hash: ipHash, kind: knownHashes.includes(ipHash) ? 'known_ip' : 'unknown_ip' };
}

/** Returns the `knownClientHashes` of `user` after the successful sign-in `request`. */
export function addKnownClient(request: SignInRequest, user: User | null, deviceToken: string): string[] {
  const hashes = [hashClient(request, 'device', deviceToken), hashClient(request, 'ip', request.clientIp)];
  return [...new Set([...hashes, ...(user?.knownClientHashes ?? [])])].slice(0, LIMITS.knownClientsPerUser);
}
