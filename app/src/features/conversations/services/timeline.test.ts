import { describe, expect, it } from 'vitest';
import { buildThreadRows } from './thread-rows';
import { buildTimeline } from './timeline';

function createMessage(id, time, overrides = {}) {
  return { id, sender: 'customer', sentAt: new Date(`2026-03-01T${time}Z`), handoverReason: null, ...overrides };
}

function createSend(messageId, state = 'queued') {
  return { messageId, state, text: 'تم', queuedAtMs: Date.parse('2026-03-01T10:05Z') };
}

function buildEntries(source) {
  const conversation = { handoverReason: null, waitingSince: null };
  return buildTimeline({ conversation, sends: [], userId: 'u1', ...source });
}

describe('buildTimeline', () => {
  it('orders messages of the same second by arrival', () => {
    const messages = [
      createMessage('third', '10:00:01', { inboundSequence: 1 }),
      createMessage('second', '10:00:00', { inboundSequence: 3 }),
      createMessage('first', '10:00:00', { inboundSequence: 2 }),
    ];
    expect(buildEntries({ messages }).map((entry) => entry.message.id)).toEqual(['first', 'second', 'third']);
  });

  it("starts a day at midnight in the project's timezone", () => {
    const messages = [createMessage('a', '10:00'), createMessage('b', '20:59'), createMessage('c', '21:00')];
    const rows = buildThreadRows(buildEntries({ messages }), [], 'Asia/Riyadh');
    expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
  });

  it('resolves a quote of any part of a split message', () => {
    const messages = [
      createMessage('a', '10:00', { externalIds: ['part1', 'part2'] }),
      createMessage('b', '10:01', { quotedExternalId: 'part1' }),
      createMessage('c', '10:02', { quotedExternalId: 'unloaded' }),
    ];
    expect(buildEntries({ messages }).map((entry) => entry.quotedMessage?.id)).toEqual([undefined, 'a', undefined]);
  });

  it('replaces a queued send with its stored message', () => {
    const messages = [createMessage('m1', '10:05', { sender: 'employee', deliveryState: 'sent' })];
    const entries = buildEntries({ messages, sends: [createSend('m1'), createSend('m2'), createSend('m3', 'failed')] });
    expect(entries.map((entry) => entry.message.deliveryState)).toEqual(['sent', 'queued', 'failed']);
  });

  it('shows a handover without a holding line after the message that preceded it', () => {
    const conversation = { handoverReason: 'assistant_off', waitingSince: new Date('2026-03-01T10:01Z') };
    const entries = buildEntries({
      conversation,
      messages: [createMessage('a', '10:00'), createMessage('b', '10:02')],
    });
    expect(entries.map((entry) => entry.handoverReason)).toEqual(['assistant_off', null]);
  });

  it('shows a handover once when its holding line carries the reason', () => {
    const conversation = { handoverReason: 'no_answer', waitingSince: new Date('2026-03-01T10:01Z') };
    const holdingLine = createMessage('b', '10:02', { sender: 'assistant', handoverReason: 'no_answer' });
    const messages = [createMessage('a', '10:00'), holdingLine];
    const entries = buildEntries({ conversation, messages, sends: [createSend('m1')] });
    expect(entries.map((entry) => entry.handoverReason)).toEqual([null, 'no_answer', null]);
  });
});
