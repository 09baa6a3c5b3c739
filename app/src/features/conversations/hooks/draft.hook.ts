import { LIMITS, SENDABLE_PHOTO_MIME_TYPES } from '@tafaddal/domain';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { useMemo } from 'react';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { createId } from '@/infrastructure/api/create-id';
import { i18n } from '@/infrastructure/i18n/i18n';
import {
  findDraft,
  updateDraft,
  useDraftStore,
  type Draft,
  type DraftTarget,
  type SendContext,
} from '../services/drafts.store';
import { getPhotoMetadata } from '../services/local-photos';
import type { LocalPhoto } from '../services/send-queue';
import { enqueueSend } from '../services/send-queue.store';

interface DraftState {
  text: string;
  photos: LocalPhoto[];
  isTooLong: boolean;
  canSend: boolean;
}

interface DraftActions {
  setText(text: string): void;
  addPhotos(): void;
  removePhoto(photo: LocalPhoto): void;
  send(): void;
}

function isSendablePhoto(asset: ImagePickerAsset): boolean {
  const { type, size } = getPhotoMetadata(asset);
  return SENDABLE_PHOTO_MIME_TYPES.includes(type) && size <= LIMITS.outgoingAttachmentBytes;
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

function getDraftState({ text, photos }: Pick<DraftState, 'text' | 'photos'>): DraftState {
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > LIMITS.messageTextLength;
  return { text, photos, isTooLong, canSend: !isTooLong && (trimmedText !== '' || photos.length > 0) };
}

function createDraftActions(target: DraftTarget, sendContext: SendContext): DraftActions {
  const getDraft = (): Draft => findDraft(useDraftStore.getState().drafts, target);
  return {
    setText: (text) => updateDraft(target, () => ({ text })),
    addPhotos: () =>
      pickPhotos(LIMITS.attachmentsPerMessage - getDraft().photos.length).then(
        (addedPhotos) => updateDraft(target, ({ photos }) => ({ photos: [...photos, ...addedPhotos] })),
        showErrorToast,
      ),
    removePhoto: (removedPhoto) =>
      updateDraft(target, ({ photos }) => ({ photos: photos.filter((photo) => photo !== removedPhoto) })),
    send() {
      const draft = getDraft();
      if (!getDraftState(draft).canSend) return;
      enqueueSend({ ...draft, text: draft.text.trim(), ...sendContext });
      updateDraft(target, () => ({ text: '', photos: [] }));
    },
  };
}

/** The conversation's draft, which survives navigation and restarts. Typing keeps the identity of its functions. */
export function useDraft(
  { projectId, conversationId, channelId }: DraftTarget,
  { lastSeenSequence, customerName }: SendContext,
): DraftState & DraftActions {
  const actions = useMemo(
    () => createDraftActions({ projectId, conversationId, channelId }, { lastSeenSequence, customerName }),
    [projectId, conversationId, channelId, lastSeenSequence, customerName],
  );
  return { ...getDraftState(findDraft(useDraftStore().drafts, { projectId, conversationId })), ...actions };
}
