import { SECOND_MS } from '@tafaddal/domain';
import { listLoginKinds } from '@tafaddal/functions/src/infrastructure/channels/meta-app';
import { verifySmtpLogin } from '@tafaddal/functions/src/infrastructure/mail/smtp-mailer';
import type { Settings } from '@tafaddal/functions/src/infrastructure/settings';
import { createECDH } from 'node:crypto';
import type { CheckResult } from './check-result';

export async function checkMailLogin(settings: Settings): Promise<CheckResult> {
  try {
    await verifySmtpLogin(settings);
    return { state: 'passed', message: 'The server accepted SMTP_URL. No mail was sent.' };
  } catch (error) {
    const { code } = error as { code?: string };
    const message =
      code === 'EAUTH'
        ? 'The login was refused. Correct the user and the percent-encoded password in SMTP_URL.'
        : `No session (code=${code}). Correct the host in SMTP_URL; use smtps:// for port 465 and smtp:// for 587.`;
    return { state: 'failed', message };
  }
}

function checkLoginConfigurations(settings: Settings): CheckResult {
  const kinds = listLoginKinds(settings);
  const acceptance = `Meta accepted the secret of META_APP_ID=${settings.META_APP_ID}`;
  return kinds.length > 0
    ? { state: 'passed', message: `${acceptance}. Its login is offered for ${kinds.join(', ')}.` }
    : {
        state: 'failed',
        message: `${acceptance}, but no channel offers its login. Set META_WHATSAPP_CONFIG_ID, META_MESSENGER_CONFIG_ID or META_INSTAGRAM_CONFIG_ID.`,
      };
}

export async function checkMetaApp(settings: Settings): Promise<CheckResult> {
  const { META_APP_ID, META_APP_SECRET, META_GRAPH_URL } = settings;
  if (!META_APP_ID) return { state: 'skipped', message: 'META_APP_ID is empty, so channels are connected manually.' };
  const query = { grant_type: 'client_credentials', client_id: META_APP_ID, client_secret: META_APP_SECRET };
  const response = await fetch(`${META_GRAPH_URL}/oauth/access_token?${new URLSearchParams(query)}`, {
    redirect: 'manual',
    signal: AbortSignal.timeout(10 * SECOND_MS),
  }).catch(() => null);
  if (response?.ok) return checkLoginConfigurations(settings);
  const message =
    response && response.status < 500
      ? 'Meta refused the credentials. Copy META_APP_ID and META_APP_SECRET from App settings > Basic.'
      : 'Meta did not answer. Check META_GRAPH_URL, and try again later.';
  return { state: 'failed', message };
}

export function checkVapidKeys({ VAPID_PUBLIC_KEY, VAPID_PRIVATE_KEY = '' }: Settings): CheckResult {
  if (!VAPID_PUBLIC_KEY) return { state: 'skipped', message: 'VAPID_PUBLIC_KEY is empty, so push is off.' };
  const keyPair = createECDH('prime256v1');
  keyPair.setPrivateKey(VAPID_PRIVATE_KEY, 'base64url');
  return keyPair.getPublicKey('base64url') === VAPID_PUBLIC_KEY
    ? { state: 'passed', message: 'The keys are a pair.' }
    : { state: 'failed', message: 'The keys are not a pair. Set both from one `npx web-push generate-vapid-keys`.' };
}
