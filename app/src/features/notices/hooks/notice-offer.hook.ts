import { useCallback } from 'react';
import type { ButtonAction } from '@/components/ui/button';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useHasAccess } from '@/infrastructure/session/session.hook';
import { openRecordNotice } from '../services/record-notice.store';

/** Returns a function that creates the action which opens a record's message. A member without `inbox` gets none. */
export function useNoticeOffer(): (recordId: string) => ButtonAction | undefined {
  const { t } = useTranslation('notices');
  const canSend = useHasAccess('inbox');
  return useCallback(
    (recordId) =>
      canSend
        ? { label: t('tell'), icon: 'chatbubble-ellipses-outline', onPress: () => openRecordNotice({ recordId }) }
        : undefined,
    [canSend, t],
  );
}
