import type { ColorName, DeliveryState, MessageContentType } from '@tafaddal/domain';
import type { IconName } from '@/components/ui/icon';

export const DELIVERY_APPEARANCE: Record<DeliveryState, { name: IconName; color: ColorName }> = {
  queued: { name: 'time-outline', color: 'textMuted' },
  sent: { name: 'checkmark', color: 'textMuted' },
  delivered: { name: 'checkmark-done', color: 'textMuted' },
  seen: { name: 'checkmark-done', color: 'primary' },
  failed: { name: 'alert-circle', color: 'danger' },
};

export const CONTENT_ICONS: Record<MessageContentType, IconName> = {
  text: 'chatbox-outline',
  image: 'image-outline',
  video: 'videocam-outline',
  audio: 'mic-outline',
  document: 'document-text-outline',
  sticker: 'happy-outline',
  location: 'location-outline',
  contact: 'person-circle-outline',
  order: 'bag-handle-outline',
  form: 'reader-outline',
  referral: 'megaphone-outline',
  story: 'aperture-outline',
  share: 'share-social-outline',
  deleted: 'ban-outline',
  unsupported: 'help-circle-outline',
};
