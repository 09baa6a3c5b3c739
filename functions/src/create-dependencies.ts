import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAiClient } from './infrastructure/ai/ai-client';
import { createAiDisclosure } from './infrastructure/ai/ai-disclosure';
import { AiGateway } from './infrastructure/ai/ai-gateway';
import { createChannelAdapters } from './infrastructure/channels/channel-adapters';
import { systemClock } from './infrastructure/clock';
import type { Dependencies } from './infrastructure/dependencies';
import { fetchPublicUrl } from './infrastructure/http/fetch-public-url';
import { createSmtpMailer } from './infrastructure/mail/smtp-mailer';
import { createWebPushGateway } from './infrastructure/push/web-push-gateway';
import type { Settings } from './infrastructure/settings';

type Platform = Pick<Dependencies, 'db' | 'auth' | 'clock'>;

function createPlatform(): Platform {
  const app = initializeApp();
  return { db: getFirestore(app), auth: getAuth(app), clock: systemClock };
}

export function createDependencies(settings: Settings, platform: Platform = createPlatform()): Dependencies {
  const aiDisclosure = createAiDisclosure(settings);
  return {
    ...platform,
    settings,
    aiDisclosure,
    aiGateway: new AiGateway({ ...platform, settings, aiDisclosure, client: createAiClient(settings) }),
    channelAdapters: createChannelAdapters(settings),
    fetchPublicUrl,
    mailer: createSmtpMailer(settings),
    pushGateway: createWebPushGateway(platform.db, settings),
  };
}
