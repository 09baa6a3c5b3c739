import { CODE_LIFETIME_MIN } from '@tafaddal/domain';
import { composeMail } from '@server/infrastructure/mail/compose-mail';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { issueCode } from './one-time-code';
import { identifyClient } from './sign-in-client';

const MAIL_TEXTS = {
  ar: {
    subject: 'رمز الدخول إلى تفضّل',
    paragraphs: ['اكتب هذا الرمز في التطبيق لتسجيل الدخول:'],
    footnote: `الرمز صالح لمدة ${CODE_LIFETIME_MIN} دقائق. لا تشاركه مع أحد، وتجاهل هذه الرسالة إن لم تطلبه.`,
  },
  en: {
    subject: 'Your Tafaddal sign-in code',
    paragraphs: ['Enter this code in the app to sign in:'],
    footnote: `It works for ${CODE_LIFETIME_MIN} minutes. Do not share it, and ignore this e-mail if you did not ask for it.`,
  },
};

export const requestCode = defineProcedure('requestCode', async (context) => {
  const { email } = context.input;
  const locale = context.input.locale ?? 'ar';
  await issueCode(context, { email, purpose: 'sign_in', client: await identifyClient(context) }, (code) =>
    context.mailer.send(composeMail({ to: email, locale, code, ...MAIL_TEXTS[locale] })),
  );
});
