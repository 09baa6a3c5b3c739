import type { PersistStorage } from 'zustand/middleware';
import { userStorage } from '@/infrastructure/storage/user-storage';
import { reviveStoredMessage } from './revive-stored-message';
import type { QueuedSend } from './send-queue';

function listSendNames(storeName: string): string[] {
  return userStorage.listNames().filter((name) => name.startsWith(`${storeName}.`));
}

function readSend(name: string): QueuedSend | null {
  try {
    return JSON.parse(userStorage.getItem(name) ?? 'null', reviveStoredMessage);
  } catch {
    return null;
  }
}

function writeSends(storeName: string, sends: QueuedSend[]): Promise<unknown> {
  const sendsByName = new Map(sends.map((send) => [`${storeName}.${send.messageId}`, send]));
  const removedNames = listSendNames(storeName).filter((name) => !sendsByName.has(name));
  return Promise.all([
    ...removedNames.map(userStorage.removeItem),
    ...[...sendsByName].map(([name, send]) => userStorage.setItem(name, JSON.stringify(send))),
  ]);
}

/** Each send has its own key, because two browser tabs would overwrite each other's sends in a shared one. */
export const sendQueueStorage: PersistStorage<{ sends: QueuedSend[] }> = {
  getItem(storeName) {
    const sends = listSendNames(storeName).flatMap((name) => readSend(name) ?? []);
    return { state: { sends: sends.sort((first, second) => first.queuedAtMs - second.queuedAtMs) } };
  },
  setItem: (storeName, { state }) => writeSends(storeName, state.sends),
  removeItem: (storeName) => writeSends(storeName, []),
};
