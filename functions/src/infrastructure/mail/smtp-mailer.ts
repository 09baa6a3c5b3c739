import { OperationError, SECOND_MS } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import { domainToASCII } from 'node:url';
import type SMTPTransport from 'nodemailer/lib/smtp-transport';
import { isLoopbackUrl, type Settings } from '../settings';
import { UnacknowledgedMailError, type Mailer } from './mailer';

/** nodemailer's defaults exceed the app's 15-second sign-in timeout. */
const SMTP_TIMEOUT_MS = 6 * SECOND_MS;
const BACKGROUND_SOCKET_TIMEOUT_MS = 30 * SECOND_MS;

type MailSettings = Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>;

function createTransportOptions({ SMTP_URL, MAIL_FROM }: MailSettings, socketTimeout: number): SMTPTransport.Options {
  const url = new URL(SMTP_URL);
  return {
    // The EHLO name. A function's default is `[127.0.0.1]`, which Google Workspace's relay refuses.
    name: domainToASCII(/@([^\s@>]+)[^@]*$/.exec(MAIL_FROM)?.[1] ?? ''),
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
    socketTimeout,
  };
}

/** Connects and logs in without sending. Rejects with nodemailer's error. */
export async function verifySmtpLogin(settings: MailSettings): Promise<void> {
  const { createTransport } = await import('nodemailer');
  await createTransport(createTransportOptions(settings, SMTP_TIMEOUT_MS)).verify();
}

export function createSmtpMailer(settings: MailSettings): Mailer {
  return {
    async send(mail, options) {
      const { createTransport } = await import('nodemailer');
      const socketTimeout = options?.isBackground ? BACKGROUND_SOCKET_TIMEOUT_MS : SMTP_TIMEOUT_MS;
      const transport = createTransport(createTransportOptions(settings, socketTimeout));
      // nodemailer's errors do not name the phase. It reads the message's stream only after the server accepts DATA.
      let isTransmitted = false;
      transport.use('stream', ({ message }, done) => {
        message.processFunc((stream) => stream.once('end', () => (isTransmitted = true)));
        done();
      });
      try {
        await transport.sendMail({ ...mail, from: settings.MAIL_FROM });
      } catch (error) {
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        logger.error('SMTP delivery failed', { code, responseCode, isTransmitted });
        const isUnacknowledged = isTransmitted && !responseCode;
        if (isUnacknowledged && options?.isBackground) return;
        const MailError = isUnacknowledged ? UnacknowledgedMailError : OperationError;
        throw new MailError('mail_unavailable', `SMTP delivery failed with code=${code}`);
      }
    },
  };
}
