import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useCanOpenRoute } from '@/navigation/hooks/route-access.hook';
import { STORAGE_TONES } from './storage-tones';

/** Warns the owner from 80% of the quota. */
export function StorageNotice(): ReactNode {
  const { t } = useTranslation('attachments', { keyPrefix: 'notice' });
  const navigation = useNavigation();
  const { storageLevel = 'normal' } = useProject();
  const canManage = useCanOpenRoute('Storage');
  if (storageLevel === 'normal' || !canManage) return null;
  const action = { label: t('action'), onPress: () => navigation.navigate('Storage') };
  return <Notice variant="banner" tone={STORAGE_TONES[storageLevel]} message={t(storageLevel)} action={action} />;
}
