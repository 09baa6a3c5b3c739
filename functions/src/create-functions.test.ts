import { expect, it } from 'vitest';
import { createFunctions } from './create-functions';

const functions = createFunctions(expect.unreachable);

it.each(['sendMessage', 'confirmAction', 'runTask', 'recoverStalledConversations'])(
  'gives %s a timeout above the 120-second outbox lease',
  (name) => {
    expect(functions[name].__endpoint.timeoutSeconds).toBeGreaterThan(120);
  },
);

it.each(['attachments', 'runDueTasks'])('gives %s the memory for 16 attachments of 16 MB', (name) => {
  expect(functions[name].__endpoint.availableMemoryMb).toBe(1024);
});

it('gives runTask the memory for 32 attachments of 16 MB', () => {
  expect(functions.runTask.__endpoint).toMatchObject({ concurrency: 32, availableMemoryMb: 2048 });
});

it('keeps every function within the instance quota of a new project', () => {
  expect(new Set(Object.values(functions).map(({ __endpoint }) => __endpoint.maxInstances))).toEqual(new Set([10]));
});
