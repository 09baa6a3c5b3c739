import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { callbackify } from 'node:util';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { LOOPBACK_HOST } from '../ports';
import { createResponseScript, type ResponseScript } from './response-script';

export interface ReceivedMail {
  /** The envelope's recipients, separated by commas. */
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  /** The first six-digit number in `text`. */
  code: string | null;
  receivedAt: string;
}

export interface ScriptedSmtpResponse {
  /** Refuses the mail with this SMTP code: 4xx is temporary and 5xx is permanent. */
  responseCode?: number;
  /** Stores the mail, and then closes the connection without acknowledging it. */
  disconnect?: boolean;
  delayMs?: number;
}

export interface FakeSmtpServer extends ResponseScript<ReceivedMail, ScriptedSmtpResponse> {
  /** The value for `SMTP_URL`. */
  url: string;
  mails: ReceivedMail[];
  getLatestCode(email: string): string;
  reset(): void;
  stop(): Promise<void>;
}

interface FakeSmtpServerOptions {
  port?: number;
  /** Makes the server require a login with this password. */
  password?: string;
  onMail?: (mail: ReceivedMail) => void;
}

async function parseMail(stream: SMTPServerDataStream, { envelope }: SMTPServerSession): Promise<ReceivedMail> {
  const { from, subject = '', text = '', html } = await simpleParser(stream);
  return {
    to: envelope.rcptTo.map(({ address }) => address).join(', '),
    from: from?.text ?? '',
    subject,
    text,
    html: html || '',
    code: /\b\d{6}\b/.exec(text)?.[0] ?? null,
    receivedAt: new Date().toISOString(),
  };
}

export async function startFakeSmtpServer({
  port = 0,
  password,
  onMail,
}: FakeSmtpServerOptions = {}): Promise<FakeSmtpServer> {
  const mails: ReceivedMail[] = [];
  const { script, takeResponse } = createResponseScript<ReceivedMail, ScriptedSmtpResponse>();

  async function receiveMail(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
    const mail = await parseMail(stream, session);
    const { responseCode, disconnect } = (await takeResponse(mail)) ?? {};
    if (responseCode) throw Object.assign(new Error('Scripted refusal'), { responseCode });
    mails.push(mail);
    onMail?.(mail);
    if (disconnect) [...server.connections].find(({ id }) => id === session.id)?.close();
  }

  const server = new SMTPServer({
    disabledCommands: password ? ['STARTTLS'] : ['AUTH', 'STARTTLS'],
    onAuth: (login, _session, done) => done(null, login.password === password ? { user: login.username } : {}),
    // As Google Workspace's relay does.
    onMailFrom: (_address, { hostNameAppearsAs }, done) =>
      done(
        hostNameAppearsAs.startsWith('[')
          ? Object.assign(new Error('EHLO needs a domain'), { responseCode: 421 })
          : null,
      ),
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: callbackify(receiveMail),
  });
  const listener = server.listen(port, LOOPBACK_HOST);
  // A client that resets its connection emits an error, which would otherwise end the process.
  server.on('error', (error) => console.warn(`Fake SMTP server: ${error.message}`));
  await once(listener, 'listening');

  return {
    ...script,
    url: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    mails,
    getLatestCode(email) {
      const code = mails.findLast((mail) => mail.to === email && mail.code)?.code;
      if (!code) throw new Error(`No mail with a code was sent to email=${email}`);
      return code;
    },
    reset() {
      mails.length = 0;
      script.clearResponses();
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
