import type { AiDisclosure } from '@tafaddal/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { AiGateway } from './ai/ai-gateway';
import type { ChannelAdapters } from './channels/channel-adapters';
import type { Clock } from './clock';
import type { fetchPublicUrl } from './http/fetch-public-url';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './push/push-sender';
import type { Settings } from './settings';

export interface Dependencies {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  settings: Settings;
  aiDisclosure: AiDisclosure;
  aiGateway: AiGateway;
  channelAdapters: ChannelAdapters;
  fetchPublicUrl: typeof fetchPublicUrl;
  mailer: Mailer;
  /** Null when the deployment has no VAPID keys. */
  pushGateway: PushSender | null;
}
