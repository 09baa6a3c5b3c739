import { LIMITS } from '@tafaddal/domain';
import { showToast } from '@/components/ui/toast.store';
import type { OutgoingFile } from '@/features/attachments/services/outgoing-file';
import type { PickedFile } from '@/features/attachments/services/pick-files';
import { prepareFile } from '@/features/attachments/services/prepare-file';
import { i18n } from '@/infrastructure/i18n/i18n';
import { getDraft, updateDraft, type ReplyTarget } from './drafts.store';

/** Returns false, and tells the user, if the draft is full. */
export function addDraftFile(target: ReplyTarget, file: OutgoingFile): boolean {
  const limit = LIMITS.attachmentsPerMessage;
  const isFull = getDraft(target).files.length >= limit;
  if (isFull) showToast({ tone: 'warning', message: i18n.t('conversations:composer.tooManyFiles', { limit }) });
  else updateDraft(target, ({ files }) => ({ files: [...files, file] }));
  return !isFull;
}

/** Prepares one file at a time, because a decoded photo can take 200 MB of memory. */
export async function attachFiles(target: ReplyTarget, pickedFiles: PickedFile[]): Promise<void> {
  for (const pickedFile of pickedFiles) {
    const { file, refusalText } = await prepareFile(pickedFile, target.channelKind);
    if (refusalText) showToast({ tone: 'warning', message: refusalText });
    if (file && !addDraftFile(target, file)) return;
  }
}
