import type { PushGateway } from '@tafaddal/domain';

/** The server's side of the gateway. `send` rejects if the user has devices and none of them was reached. */
export interface PushSender extends Pick<PushGateway, 'send'> {
  /** The VAPID key with which a device subscribes. */
  publicKey: string;
  isAllowedEndpoint(endpoint: URL): boolean;
}
