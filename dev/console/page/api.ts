import { createConsoleClient } from '../console-client';

export const callConsole = createConsoleClient(location.origin);

export const CHANNEL_LABELS = {
  whatsapp: 'WhatsApp',
  instagram: 'Instagram',
  messenger: 'Messenger',
  webchat: 'Web chat',
};
