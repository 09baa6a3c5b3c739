export const META_LOGIN_FAILURES = ['cancelled', 'expired', 'no_account', 'failed'] as const;
export type MetaLoginFailure = (typeof META_LOGIN_FAILURES)[number];

/** Meta's login returns to this path, followed by a `MetaLoginFailure` or by a ticket for `completeMetaLogin`. */
export const META_LOGIN_RETURN_PATH = '/settings/channels/meta-login';

/** The same path in the phone apps. The scheme is the one in `app.config.ts`. */
export const META_LOGIN_NATIVE_URL = `tafaddal:/${META_LOGIN_RETURN_PATH}`;

/** A number, Page or Instagram account that was shared in Meta's dialog. */
export interface MetaAccountOption {
  externalId: string;
  name: string;
  /** As WhatsApp displays it. Empty on the other channels. */
  phone: string;
}
