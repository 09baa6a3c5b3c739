import { DAY_MS, HOUR_MS, LIMITS } from '@tafaddal/domain';
import type { RateLimit } from '@server/infrastructure/rate-limit';
import type { SignInClient } from './sign-in-client';

const WINDOWS_MS = { codesPerHour: HOUR_MS, wrongCodesPerDay: DAY_MS };

/** Unknown clients also share a limit per e-mail address, which bounds a caller who has many IP addresses. */
export function getEmailRateLimits(counter: keyof typeof WINDOWS_MS, email: string, client: SignInClient): RateLimit[] {
  const createLimit = (name: keyof typeof LIMITS, subject: string): RateLimit => ({
    name,
    subject,
    limit: LIMITS[name],
    windowMs: WINDOWS_MS[counter],
  });
  const clientLimit = createLimit(`${counter}PerClient`, `${email} ${client.hash}`);
  return client.kind === 'unknown_ip' ? [clientLimit, createLimit(`${counter}PerEmail`, email)] : [clientLimit];
}

/** A known client is exempt, because a mobile carrier puts strangers behind its IP address. */
export function getIpRateLimits(clientIp: string, client: SignInClient): RateLimit[] {
  if (client.kind !== 'unknown_ip') return [];
  return [{ name: 'codesPerHourPerIp', subject: clientIp, limit: LIMITS.codesPerHourPerIp, windowMs: HOUR_MS }];
}
