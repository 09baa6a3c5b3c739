import type { User } from '@tafaddal/domain';
import type { Mail, Mailer } from '@server/infrastructure/mail/mailer';

/** A user chooses their display name, so the verified address accompanies it. */
export function formatUserLabel({ displayName, email }: User): string {
  return displayName ? `${displayName} (${email})` : email;
}

/** For mail about a committed change. Resolves to false on a failure, which the mailer logs. */
export function trySendMail(mailer: Mailer, mail: Mail): Promise<boolean> {
  return mailer.send(mail).then(
    () => true,
    () => false,
  );
}
