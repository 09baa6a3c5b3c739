import type { AiDisclosure } from '@tafaddal/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Clock } from '../clock';
import type { Settings } from '../settings';
import type { AiClient } from './ai-client';

export type AiGateway = object;

interface AiGatewayDependencies {
  db: Firestore;
  clock: Clock;
  settings: Settings;
  aiDisclosure: AiDisclosure;
  client: AiClient;
}

export function createAiGateway(_dependencies: AiGatewayDependencies): AiGateway {
  return {};
}
