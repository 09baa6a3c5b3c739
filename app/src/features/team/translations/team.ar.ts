import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { teamEn } from './team.en';

export const teamAr: ArabicTranslations<typeof teamEn> = {
  errors: {
    cannot_invite_self: 'هذا بريدك أنت.',
    already_member: 'هذا الشخص عضو في الفريق من قبل.',
    member_limit_reached: 'وصل الفريق إلى الحد الأقصى من الأعضاء.',
    grant_not_allowed: 'يمكنك منح الصلاحيات التي تملكها فقط.',
    member_not_manageable: 'صاحب النشاط وحده يستطيع تعديل هذا العضو.',
    owner_protected: 'لا يمكن تعديل صاحب النشاط أو إزالته. انقل الملكية أولاً.',
    invitation_not_found: 'هذه الدعوة لم تعد متاحة.',
    invitation_expired: 'انتهت صلاحية الدعوة. اطلب دعوة جديدة.',
  },
};
