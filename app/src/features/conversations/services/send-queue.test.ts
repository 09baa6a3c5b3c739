import { OperationError } from '@tafaddal/domain';
import { onlineManager } from '@tanstack/react-query';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand';
import { removeSends, startSendQueue, updateSend } from './send-queue';

const networkError = new OperationError('unavailable', 'network failure');

function createSend(messageId, overrides = {}) {
  return { projectId: 'p1', conversationId: 'c1', messageId, state: 'queued', failedAttemptCount: 0, ...overrides };
}

function startQueue(sends, implementation = async () => {}) {
  const store = createStore(() => ({ sends }));
  const submit = vi.fn(implementation);
  const onFailure = vi.fn();
  const stop = startSendQueue({ store, connectivity: onlineManager, submit, onFailure });
  onTestFinished(stop);
  return {
    store,
    submit,
    onFailure,
    stop,
    getSubmittedIds: () => submit.mock.calls.map(([send]) => send.messageId),
    getStates: () => store.getState().sends.map((send) => send.state),
  };
}

describe('startSendQueue', () => {
  beforeEach(() => {
    vi.useFakeTimers();
    onlineManager.setOnline(true);
  });
  afterEach(() => vi.useRealTimers());

  it('submits nothing while offline, then each send once and in order', async () => {
    onlineManager.setOnline(false);
    const queue = startQueue([createSend('m1'), createSend('m2'), createSend('m3')]);
    await vi.runAllTimersAsync();
    expect(queue.getSubmittedIds()).toEqual([]);

    onlineManager.setOnline(true);
    await vi.runAllTimersAsync();
    expect(queue.getSubmittedIds()).toEqual(['m1', 'm2', 'm3']);
    expect(queue.getStates()).toEqual([]);
  });

  it('holds later sends of a conversation while one is in flight, but not those of another', () => {
    const sends = [createSend('m1'), createSend('m2'), createSend('m3', { conversationId: 'c2' })];
    const queue = startQueue(sends, () => new Promise(() => {}));
    expect(queue.getSubmittedIds()).toEqual(['m1', 'm3']);
  });

  it('marks a send failed after 3 attempts and then submits the next one', async () => {
    const queue = startQueue([createSend('m1'), createSend('m2')], async ({ messageId }) => {
      if (messageId === 'm1') throw networkError;
    });
    await vi.runAllTimersAsync();
    expect(queue.getSubmittedIds()).toEqual(['m1', 'm1', 'm1', 'm2']);
    expect(queue.store.getState().sends).toMatchObject([{ state: 'failed', failureReason: 'unavailable' }]);
    expect(queue.onFailure).toHaveBeenCalledTimes(1);
  });

  it('does not report the refusal of a send that was deleted during its attempt', async () => {
    const queue = startQueue([createSend('m1')], () =>
      Promise.reject(new OperationError('permission_denied', 'revoked')),
    );
    removeSends(queue.store, () => true);
    await vi.runAllTimersAsync();
    expect(queue.getSubmittedIds()).toEqual(['m1']);
    expect(queue.onFailure).not.toHaveBeenCalled();
  });

  it.each([6000, 30_000])('keeps two sends in order through an outage of %i ms', async (outageMs) => {
    const outageEndMs = Date.now() + outageMs;
    const storedIds = [];
    const queue = startQueue([createSend('m1'), createSend('m2')], async ({ messageId }) => {
      if (Date.now() < outageEndMs) throw networkError;
      storedIds.push(messageId);
    });
    await vi.runAllTimersAsync();
    expect(storedIds).toEqual(['m1', 'm2']);
    expect(queue.onFailure).not.toHaveBeenCalled();
  });

  it.each([
    [5000, []],
    [3_600_000, ['m1', 'm2']],
  ])('restarted with a backoff that ends in %i ms, submits %j at once', async (remainingMs, expectedIds) => {
    const queue = startQueue([createSend('m1', { retryAtMs: Date.now() + remainingMs }), createSend('m2')]);
    await vi.advanceTimersByTimeAsync(0);
    expect(queue.getSubmittedIds()).toEqual(expectedIds);
    await vi.advanceTimersByTimeAsync(5000);
    expect(queue.getSubmittedIds()).toEqual(['m1', 'm2']);
  });

  it('does not count attempts during which the device went offline', async () => {
    const queue = startQueue([createSend('m1')], async () => {
      onlineManager.setOnline(false);
      throw networkError;
    });
    for (let reconnectCount = 0; reconnectCount < 4; reconnectCount += 1) {
      await vi.runAllTimersAsync();
      onlineManager.setOnline(true);
    }
    await vi.runAllTimersAsync();
    expect(queue.submit).toHaveBeenCalledTimes(5);
    expect(queue.store.getState().sends).toMatchObject([{ state: 'queued', failedAttemptCount: 0 }]);
  });

  it('does not retry a refusal until the send is queued again', async () => {
    const queue = startQueue([createSend('m1')], () => Promise.reject(new OperationError('reply_window_closed', '')));
    await vi.runAllTimersAsync();
    expect(queue.store.getState().sends).toMatchObject([{ state: 'failed', failureReason: 'reply_window_closed' }]);

    queue.submit.mockResolvedValue();
    updateSend(queue.store, 'm1', { state: 'queued' });
    await vi.runAllTimersAsync();
    expect(queue.getSubmittedIds()).toEqual(['m1', 'm1']);
  });

  it('keeps the attempt count and drops stored sends after a restart', async () => {
    const sends = [createSend('m1', { state: 'stored' }), createSend('m2', { failedAttemptCount: 2 })];
    const queue = startQueue(sends, () => Promise.reject(networkError));
    await vi.runAllTimersAsync();
    expect(queue.getSubmittedIds()).toEqual(['m2']);
    expect(queue.getStates()).toEqual(['failed']);
  });

  it('does not retry a send that was removed during its backoff', async () => {
    const queue = startQueue([createSend('m1')], () => Promise.reject(networkError));
    await vi.advanceTimersByTimeAsync(0);
    removeSends(queue.store, (send) => send.projectId === 'p1');
    await vi.runAllTimersAsync();
    expect(queue.getSubmittedIds()).toEqual(['m1']);
  });

  it('submits no further send after it is stopped', async () => {
    const queue = startQueue([createSend('m1'), createSend('m2')]);
    queue.stop();
    await vi.runAllTimersAsync();
    expect(queue.getSubmittedIds()).toEqual(['m1']);
  });
});
