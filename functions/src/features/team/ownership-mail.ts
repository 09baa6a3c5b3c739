import { getProjectLink, type Project, type User, type WithId } from '@tafaddal/domain';
import { readDocument } from '@server/infrastructure/firestore/read';
import { composeMail } from '@server/infrastructure/mail/compose-mail';
import type { Mail } from '@server/infrastructure/mail/mailer';
import { requireUser } from '@server/infrastructure/operations/authorize';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { formatUserLabel } from './mail';
import { MAIL_NEW_OWNER } from './tasks';

interface OwnershipMailOptions {
  owner: User;
  formerOwner: User;
  project: WithId<Project>;
  appUrl: string;
}

function composeOwnershipMail({ owner, formerOwner, project, appUrl }: OwnershipMailOptions): Mail {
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

export const mailNewOwner = defineTaskHandler(MAIL_NEW_OWNER, async ({ db, projectRef, payload, mailer, settings }) => {
  const project = await readDocument(projectRef);
  if (project?.ownerId !== payload.ownerId) return;
  const [owner, formerOwner] = await Promise.all([
    requireUser(db, payload.ownerId),
    requireUser(db, payload.formerOwnerId),
  ]);
  const mail = composeOwnershipMail({ owner, formerOwner, project, appUrl: settings.APP_URL });
  await mailer.send(mail, { isBackground: true });
});
