import { OperationError } from '@tafaddal/domain';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The server received the whole mail and gave no answer. It has probably delivered it, so a retry would repeat it. */
export class UnacknowledgedMailError extends OperationError {}

export interface Mailer {
  /**
   * Throws an `OperationError` with reason `mail_unavailable` if the server does not accept `mail`.
   * `isBackground` is for a task: the timeout is longer, and an unacknowledged mail resolves, so that it is not retried.
   */
  send(mail: Mail, options?: { isBackground: boolean }): Promise<void>;
}
