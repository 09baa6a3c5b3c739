import { createStore } from 'zustand';

export interface NoticeRequest {
  recordId: string;
  /** For a record that has just been saved: why its message did not go with it. */
  unsentReason?: string;
}

/** A store, because a toast opens the sheet after the form that showed the toast has closed. */
export const noticeRequestStore = createStore<{ request: NoticeRequest | null }>(() => ({ request: null }));

export function openRecordNotice(request: NoticeRequest): void {
  noticeRequestStore.setState({ request });
}
