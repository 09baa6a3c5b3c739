export * from './chat-page';
export type * from './protocol';
