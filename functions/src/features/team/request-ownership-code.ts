import { CODE_LIFETIME_MIN } from '@tafaddal/domain';
import { issueCode } from '@server/features/auth/one-time-code';
import { composeMail } from '@server/infrastructure/mail/compose-mail';
import { requireUser } from '@server/infrastructure/operations/authorize';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';

export const requestOwnershipCode = defineProcedure('requestOwnershipCode', async (context) => {
  const { db, project, caller, mailer } = context;
  const { email, locale } = await requireUser(db, caller.userId);
  const texts = {
    ar: {
      subject: `رمز نقل ملكية ${project.name}`,
      paragraphs: [`اكتب هذا الرمز في التطبيق لنقل ملكية «${project.name}» إلى أحد موظفيك:`],
      footnote: `الرمز صالح لمدة ${CODE_LIFETIME_MIN} دقائق. لا تشاركه مع أحد. إن لم تطلبه فهناك من يستخدم حسابك.`,
    },
    en: {
      subject: `Your code to transfer ownership of ${project.name}`,
      paragraphs: [`Enter this code in the app to make one of your employees the owner of “${project.name}”:`],
      footnote: `It works for ${CODE_LIFETIME_MIN} minutes. Do not share it. If you did not ask for it, someone is using your account.`,
    },
  };
  await issueCode(context, { email, purpose: `transfer_ownership:${project.id}` }, (code) =>
    mailer.send(composeMail({ to: email, locale, code, ...texts[locale] })),
  );
});
