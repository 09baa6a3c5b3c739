/** One crossing of the waiting threshold. Every `inbox` holder reads it, so it holds no customer data. */
export interface Alert {
  conversationId: string;
  createdAt: Date;
  /** The field of the collection's TTL policy. */
  expiresAt: Date;
}

export interface PushPayload {
  projectId: string;
  conversationId: string;
  title: string;
  body: string;
}

/** The server uses `send`; the app uses `register` and `onNotification`. */
export interface PushGateway {
  register(userId: string): Promise<void>;
  /** Returns the function that removes `callback`. */
  onNotification(callback: (payload: PushPayload) => void): () => void;
  send(userId: string, payload: PushPayload): Promise<void>;
}
