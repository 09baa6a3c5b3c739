export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Throws an `OperationError` with reason `mail_unavailable` if the server does not accept `mail`. */
  send(mail: Mail): Promise<void>;
}
