import { INVITATION_LIFETIME_DAYS, type User } from '@tafaddal/domain';
import { composeMail } from '@server/infrastructure/mail/compose-mail';
import type { Mail } from '@server/infrastructure/mail/mailer';
import { formatUserLabel } from './mail';

interface InvitationMailOptions {
  to: string;
  inviter: User;
  projectName: string;
  appUrl: string;
}

export function composeInvitationMail({ to, inviter, projectName, appUrl }: InvitationMailOptions): Mail {
  const inviterLabel = formatUserLabel(inviter);
  const url = `${appUrl}/invitations`;
  const texts = {
    ar: {
      subject: `دعوة للانضمام إلى فريق ${projectName}`,
      paragraphs: [
        `وصلتك دعوة من ${inviterLabel} للانضمام إلى فريق «${projectName}» في تفضّل.`,
        `سجّل الدخول بالبريد ${to} لترى صلاحياتك، ثم اقبل الدعوة أو ارفضها.`,
      ],
      link: { label: 'عرض الدعوة', url },
      footnote: `الدعوة صالحة لمدة ${INVITATION_LIFETIME_DAYS} أيام. تجاهل هذه الرسالة إن لم تكن تتوقعها.`,
    },
    en: {
      subject: `Join the team of ${projectName}`,
      paragraphs: [
        `${inviterLabel} invited you to join the team of “${projectName}” on Tafaddal.`,
        `Sign in as ${to} to see your permissions, then accept or decline.`,
      ],
      link: { label: 'View invitation', url },
      footnote: `The invitation lasts ${INVITATION_LIFETIME_DAYS} days. Ignore this e-mail if you did not expect it.`,
    },
  };
  return composeMail({ to, locale: inviter.locale, ...texts[inviter.locale] });
}
