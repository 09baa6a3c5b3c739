import { expect, it } from 'vitest';
import { createFunctions } from './create-functions';

const functions = createFunctions(expect.unreachable);

it.each(['sendMessage', 'confirmAction', 'runTask', 'recoverStalledConversations'])(
  'gives %s a timeout above the 120-second outbox lease',
  (name) => {
    expect(functions[name].__endpoint.timeoutSeconds).toBeGreaterThan(120);
  },
);

it.each(['attachments', 'runTask', 'runDueTasks'])('gives %s the memory for 16 attachments of 16 MB', (name) => {
  expect(functions[name].__endpoint.availableMemoryMb).toBe(1024);
});
