import { LIMITS } from '@tafaddal/domain';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { showErrorToast, showToast } from '../../../components/ui/toast.store';
import { createId } from '../../../infrastructure/api/create-id';
import { i18n } from '../../../infrastructure/i18n/i18n';
import { findDraft, updateDraft, useDraftStore, type DraftTarget } from '../services/drafts.store';
import { getPhotoMetadata } from '../services/local-photos';
import type { LocalPhoto } from '../services/send-queue';
import { enqueueSend } from '../services/send-queue.store';

// The image types that all four channels deliver.
const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png'];

interface DraftEditor {
  text: string;
  photos: LocalPhoto[];
  isTooLong: boolean;
  canSend: boolean;
  setText(text: string): void;
  addPhotos(): void;
  removePhoto(photo: LocalPhoto): void;
  send(): void;
}

function isSendablePhoto(asset: ImagePickerAsset): boolean {
  const { type, size } = getPhotoMetadata(asset);
  return PHOTO_MIME_TYPES.includes(type) && size <= LIMITS.outgoingAttachmentBytes;
}

async function pickPhotos(maxCount: number): Promise<LocalPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    selectionLimit: maxCount,
    quality: 0.7,
    // Converts HEIC to JPEG on iOS.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const acceptedAssets = assets?.filter(isSendablePhoto).slice(0, maxCount) ?? [];
  if (assets && acceptedAssets.length < assets.length) {
    const limits = { photoLimit: LIMITS.attachmentsPerMessage, megabytes: LIMITS.outgoingAttachmentBytes / 2 ** 20 };
    showToast({ tone: 'warning', message: i18n.t('conversations:composer.photoRejected', limits) });
  }
  return acceptedAssets.map((asset) => ({
    attachmentId: createId(),
    uri: asset.uri,
    mime: getPhotoMetadata(asset).type,
  }));
}

/** The conversation's draft, which survives navigation and restarts. */
export function useDraft(target: DraftTarget, lastSeenSequence: number): DraftEditor {
  const draft = findDraft(useDraftStore().drafts, target);
  const trimmedText = draft.text.trim();
  const isTooLong = trimmedText.length > LIMITS.messageTextLength;
  const canSend = !isTooLong && (trimmedText !== '' || draft.photos.length > 0);
  return {
    text: draft.text,
    photos: draft.photos,
    isTooLong,
    canSend,
    setText: (text) => updateDraft(target, () => ({ text })),
    addPhotos: () =>
      pickPhotos(LIMITS.attachmentsPerMessage - draft.photos.length).then(
        (addedPhotos) => updateDraft(target, ({ photos }) => ({ photos: [...photos, ...addedPhotos] })),
        showErrorToast,
      ),
    removePhoto: (removedPhoto) =>
      updateDraft(target, ({ photos }) => ({ photos: photos.filter((photo) => photo !== removedPhoto) })),
    send() {
      if (!canSend) return;
      enqueueSend({ ...draft, text: trimmedText, lastSeenSequence });
      updateDraft(target, () => ({ text: '', photos: [] }));
    },
  };
}
