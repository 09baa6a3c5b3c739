import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { noticeRequestStore, type NoticeRequest } from '@/features/notices/services/record-notice.store';
import { createLazySheet } from '@/navigation/lazy-component';

const RecordNoticeSheet = createLazySheet('RecordNoticeSheet');

/** Opens the sheet for each request that is made while its screen is focused. */
export function RecordNoticeHost(): ReactNode {
  const [request, setRequest] = useState<NoticeRequest | null>(null);
  useFocusEffect(useCallback(() => noticeRequestStore.subscribe((state) => setRequest(state.request)), []));
  return request && <RecordNoticeSheet key={request.recordId} {...request} onClose={() => setRequest(null)} />;
}
