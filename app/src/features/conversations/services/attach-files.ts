import { LIMITS } from '@tafaddal/domain';
import { showToast } from '@/components/ui/toast.store';
import type { OutgoingFile } from '@/features/attachments/services/outgoing-file';
import type { PickedFile } from '@/features/attachments/services/pick-files';
import { prepareFile } from '@/features/attachments/services/prepare-file';
import { i18n } from '@/infrastructure/i18n/i18n';
import { getDraft, updateDraft, type ReplyTarget } from './drafts.store';

/** Returns false, and tells the user, if the draft is full. */
function checkDraftCapacity(target: ReplyTarget): boolean {
  const limit = LIMITS.attachmentsPerMessage;
  if (getDraft(target).files.length < limit) return true;
  showToast({ tone: 'warning', message: i18n.t('conversations:composer.tooManyFiles', { limit }) });
  return false;
}

export function addDraftFile(target: ReplyTarget, file: OutgoingFile): void {
  if (checkDraftCapacity(target)) updateDraft(target, ({ files }) => ({ files: [...files, file] }));
}

/** Prepares one file at a time, because a decoded photo can take 200 MB of memory. */
export async function attachFiles(target: ReplyTarget, pickedFiles: PickedFile[]): Promise<void> {
  for (const pickedFile of pickedFiles) {
    if (!checkDraftCapacity(target)) return;
    const { file, refusalText } = await prepareFile(pickedFile, target.channelKind);
    if (refusalText) showToast({ tone: 'warning', message: refusalText });
    if (file) addDraftFile(target, file);
  }
}
