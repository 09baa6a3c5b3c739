import { applyProjectWording, getProjectLink } from '@tafaddal/domain';
import { readDocument } from '@server/infrastructure/firestore/read';
import { composeMail } from '@server/infrastructure/mail/compose-mail';
import { requireUser } from '@server/infrastructure/operations/authorize';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { MAIL_STORAGE_WARNING } from './tasks';

const MAIL_TEXTS = {
  ar: {
    warning: 'مساحة التخزين تكاد تمتلئ',
    full: 'امتلأت مساحة التخزين',
    paragraphs: [
      'عند امتلاء المساحة لا تُحفظ صور العملاء ورسائلهم الصوتية الجديدة، ولا يمكنك إرسال الصور. الرسائل النصية لا تتأثر.',
      'احذف ملفات قديمة لتوفير مساحة. سنجلب بعدها ما وصل في آخر 7 أيام ولم يُحفظ.',
    ],
    linkLabel: 'إدارة التخزين',
  },
  en: {
    warning: 'Storage is almost full',
    full: 'Storage is full',
    paragraphs: [
      'When storage is full, new photos and voice notes from customers are not saved, and you cannot send photos. Text messages are not affected.',
      'Delete old files to free space. We then fetch what arrived in the last 7 days and was not saved.',
    ],
    linkLabel: 'Manage storage',
  },
};

export const mailStorageWarning = defineTaskHandler(MAIL_STORAGE_WARNING, async (context) => {
  const { db, projectRef, mailer, settings } = context;
  const { storageLevel } = context.payload;
  const project = await readDocument(projectRef);
  if (storageLevel === 'normal' || project?.storageLevel !== storageLevel || project.deletionScheduledAt) return;
  const { email, locale } = await requireUser(db, project.ownerId);
  const { [storageLevel]: title, paragraphs, linkLabel } = applyProjectWording(MAIL_TEXTS[locale], project.type);
  const link = { label: linkLabel, url: settings.APP_URL + getProjectLink(project.id, '/settings/storage') };
  const mail = composeMail({ to: email, locale, subject: `${project.name}: ${title}`, paragraphs, link });
  await mailer.send(mail, { isBackground: true });
});
