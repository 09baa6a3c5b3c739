import { getProjectLink, type Project, type User, type WithId } from '@tafaddal/domain';
import { composeMail } from '@server/infrastructure/mail/compose-mail';
import type { Mail } from '@server/infrastructure/mail/mailer';
import { formatUserLabel } from './mail';

interface OwnershipMailOptions {
  owner: User;
  formerOwner: User;
  project: WithId<Project>;
  appUrl: string;
}

export function composeOwnershipMail({ owner, formerOwner, project, appUrl }: OwnershipMailOptions): Mail {
  const formerOwnerLabel = formatUserLabel(formerOwner);
  const url = appUrl + getProjectLink(project.id, '/settings/channels');
  const texts = {
    ar: {
      subject: `انتقلت إليك ملكية ${project.name}`,
      paragraphs: [
        `انتقلت إليك ملكية «${project.name}» في تفضّل من ${formerOwnerLabel}.`,
        'يبقى المالك السابق في الفريق بدور مدير، ويمكنك تعديل صلاحياته أو إزالته من شاشة الفريق.',
        'قد يحتفظ من أدخل مفاتيح واتساب أو إنستغرام أو ماسنجر بنسخة منها. جدّدها في ميتا ثم أعد ربط القنوات.',
      ],
      link: { label: 'عرض القنوات', url },
    },
    en: {
      subject: `You now own ${project.name}`,
      paragraphs: [
        `${formerOwnerLabel} made you the owner of “${project.name}” on Tafaddal.`,
        'They stay in the team as a manager. You can change their permissions or remove them on the Team screen.',
        'Whoever entered the keys of WhatsApp, Instagram or Messenger may have kept them. Renew the keys at Meta, then connect the channels again.',
      ],
      link: { label: 'View channels', url },
    },
  };
  return composeMail({ to: owner.email, locale: owner.locale, ...texts[owner.locale] });
}
