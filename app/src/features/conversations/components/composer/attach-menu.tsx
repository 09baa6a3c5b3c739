import { CHANNEL_CAPABILITIES, LIMITS } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import type { IconName } from '@/components/ui/icon';
import { showErrorToast } from '@/components/ui/toast.store';
import {
  hasCamera,
  pickDocuments,
  pickPhotos,
  takePhoto,
  type PickedFile,
} from '@/features/attachments/services/pick-files';
import { attachFiles } from '@/features/conversations/services/attach-files';
import type { ReplyTarget } from '@/features/conversations/services/drafts.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

export function AttachMenu({ target, onClose }: { target: ReplyTarget; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['attachments', 'conversations']);
  const { image, document } = CHANNEL_CAPABILITIES[target.channelKind].media;
  const maxCount = LIMITS.attachmentsPerMessage;

  // The menu stays open under the picker, because iOS cannot present from a modal that is closing.
  const createAction = (label: string, icon: IconName, pickFiles: () => Promise<PickedFile[]>): MenuAction => ({
    label,
    icon,
    hasNextStep: true,
    onPress: () =>
      pickFiles()
        .finally(onClose)
        .then((files) => attachFiles(target, files), showErrorToast),
  });
  const actions = [
    image && createAction(t('picker.photos'), 'image-outline', () => pickPhotos(maxCount)),
    image && hasCamera() && createAction(t('picker.camera'), 'camera-outline', takePhoto),
    document &&
      createAction(t('picker.document'), 'document-outline', () => pickDocuments(document.mimeTypes, maxCount)),
  ].flatMap((action) => action || []);
  return <ActionMenu title={t('conversations:composer.attach')} actions={actions} onClose={onClose} />;
}
