import { OperationError, SECOND_MS } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import { isLoopbackUrl, type Settings } from '../settings';
import type { Mailer } from './mailer';

/** nodemailer's defaults exceed the app's 15-second sign-in timeout. */
const SMTP_TIMEOUT_MS = 6 * SECOND_MS;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const url = new URL(SMTP_URL);
  const transportOptions = {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopbackUrl(url),
    // A local relay's certificate, if it has one, is self-signed.
    ignoreTLS: isLoopbackUrl(url),
    auth: url.username ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) } : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  return {
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      try {
        await createTransport(transportOptions).sendMail({ ...mail, from: MAIL_FROM });
      } catch (error) {
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        logger.error('SMTP delivery failed', { code, responseCode });
        throw new OperationError('mail_unavailable', `SMTP delivery failed with code=${code}`);
      }
    },
  };
}
