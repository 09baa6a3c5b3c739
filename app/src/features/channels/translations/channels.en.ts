import type { channelsErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const channelsEn = {
  errors: {
    channel_credentials_invalid: 'Meta did not accept these details. Check the ID and the access token.',
    channel_already_connected: 'This account is already connected to a project.',
    channel_disconnected: 'This channel is disconnected. Reconnect it in Settings.',
    channel_limit_reached: 'This project has reached its limit of channels.',
    channel_provider_unavailable: 'Meta is not responding. Try again in a moment.',
  } satisfies ErrorTranslations<typeof channelsErrors>,
} as const;
