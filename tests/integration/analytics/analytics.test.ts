import { DAY_MS, MINUTE_MS } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { insertDocuments } from '../../support/insert-documents';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

const getDaysAgo = (dayCount) => new Date(+server.clock.now() - dayCount * DAY_MS);
const repeatEvent = (count, type, occurredAt) => Array(count).fill({ type, occurredAt });
const createResponseEvent = (userId, durationMin, occurredAt) => ({
  type: 'first_response',
  userId,
  durationMs: durationMin * MINUTE_MS,
  occurredAt,
});

const insertEvents = (project, events) => insertDocuments(project.ref.collection('analyticsEvents'), events.flat());

const readReports = ({ owner }, periodDays) =>
  Promise.all([owner.call('getAnalytics', { periodDays }), owner.call('getPerformance', { periodDays })]);

it('compares the last 7 days, today included, with the 7 before', async () => {
  const project = await createTestProject(server);
  await insertEvents(project, [
    repeatEvent(5, 'conversation_opened', getDaysAgo(0)),
    repeatEvent(10, 'conversation_opened', getDaysAgo(6)),
    repeatEvent(9, 'conversation_opened', getDaysAgo(7)),
    repeatEvent(1, 'conversation_opened', getDaysAgo(13)),
    repeatEvent(3, 'conversation_opened', getDaysAgo(14)),
    repeatEvent(2, 'customer_created', getDaysAgo(1)),
    repeatEvent(4, 'handover', getDaysAgo(8)),
  ]);
  const { days, ...metrics } = await project.owner.call('getAnalytics', { periodDays: 7 });
  expect(metrics).toEqual({
    conversations: { current: 15, previous: 10, changePercent: 50 },
    newCustomers: { current: 2, previous: 0, changePercent: null },
    assistantResolved: { current: 0, previous: 0, changePercent: null },
    handovers: { current: 0, previous: 4, changePercent: -100 },
  });
  expect(days.map((day) => day.conversations)).toEqual([10, 0, 0, 0, 0, 0, 5]);
});

it('ends the previous period at the current time of day, also after aggregation', async () => {
  const project = await createTestProject(server);
  await insertEvents(project, [
    repeatEvent(2, 'conversation_opened', getDaysAgo(0)),
    repeatEvent(2, 'conversation_opened', getDaysAgo(7)),
    repeatEvent(6, 'conversation_opened', new Date(+getDaysAgo(7) + MINUTE_MS)),
  ]);
  const readComparison = async () => (await project.owner.call('getAnalytics', { periodDays: 7 })).conversations;
  expect(await readComparison()).toEqual({ current: 2, previous: 2, changePercent: 0 });
  await server.runJob('aggregateAnalytics');
  expect(await readComparison()).toMatchObject({ previous: 2 });
  server.clock.advance(MINUTE_MS);
  expect(await readComparison()).toMatchObject({ previous: 8 });
});

it('excludes a first response that is revoked after aggregation', async () => {
  const project = await createTestProject(server);
  const failedEvents = ['sara', 'omar'].map((userId) => createResponseEvent(userId, 1, getDaysAgo(1)));
  await insertEvents(project, [failedEvents, createResponseEvent('sara', 5, getDaysAgo(1))]);
  await server.runJob('aggregateAnalytics');
  await insertEvents(
    project,
    failedEvents.map((event) => ({ ...event, type: 'first_response_revoked' })),
  );
  await server.runJob('aggregateAnalytics');
  expect((await project.owner.call('getPerformance', { periodDays: 7 })).employees).toEqual([
    { userId: 'sara', conversationCount: 1, medianFirstResponseMs: 300_000 },
  ]);
});

it('assigns events to local days when Cairo skips midnight', async () => {
  server.clock.set('2030-05-02T20:59:59Z');
  const project = await createTestProject(server, { timezone: 'Africa/Cairo' });
  await insertEvents(project, [
    repeatEvent(1, 'handover', new Date('2030-04-25T21:59:59Z')),
    repeatEvent(2, 'handover', new Date('2030-04-25T22:00:00Z')),
    repeatEvent(3, 'handover', new Date('2030-04-26T21:00:00Z')),
  ]);
  const { days, handovers } = await project.owner.call('getAnalytics', { periodDays: 7 });
  expect(handovers).toMatchObject({ current: 5, previous: 1 });
  expect(days.slice(0, 2)).toMatchObject([
    { date: '2030-04-26', handovers: 2 },
    { date: '2030-04-27', handovers: 3 },
  ]);
});

it('reports the median first response of each employee within the period', async () => {
  const project = await createTestProject(server);
  await insertEvents(project, [
    [1, 2, 10, 100].map((durationMin, index) => createResponseEvent('sara', durationMin, getDaysAgo(index))),
    [9, 3, 20].map((durationMin) => createResponseEvent('omar', durationMin, getDaysAgo(1))),
    createResponseEvent('omar', 500, getDaysAgo(7)),
  ]);
  expect((await project.owner.call('getPerformance', { periodDays: 7 })).employees).toEqual([
    { userId: 'sara', conversationCount: 4, medianFirstResponseMs: 360_000 },
    { userId: 'omar', conversationCount: 3, medianFirstResponseMs: 540_000 },
  ]);
});

it('counts a reply that no customer waited for as handled, and excludes it from the median', async () => {
  const project = await createTestProject(server);
  await insertEvents(project, [
    [0, 0, 8].map((durationMin) => createResponseEvent('sara', durationMin, getDaysAgo(1))),
    createResponseEvent('omar', 0, getDaysAgo(1)),
  ]);
  expect((await project.owner.call('getPerformance', { periodDays: 7 })).employees).toEqual([
    { userId: 'sara', conversationCount: 3, medianFirstResponseMs: 480_000 },
    { userId: 'omar', conversationCount: 1, medianFirstResponseMs: null },
  ]);
});

it('gives the same reports before aggregation, after it, and after repeating it', async () => {
  const project = await createTestProject(server);
  for (const eventCount of [450, 1]) {
    await insertEvents(project, [
      repeatEvent(eventCount, 'conversation_opened', getDaysAgo(2)),
      [0, 2, 40].map((ageDays) => createResponseEvent('sara', eventCount + ageDays, getDaysAgo(ageDays))),
    ]);
    const reports = await readReports(project, 30);
    await server.runJob('aggregateAnalytics');
    expect(await project.listDocuments('analyticsEvents')).toEqual([]);
    await server.runJob('aggregateAnalytics');
    expect(await readReports(project, 30)).toEqual(reports);
  }
  expect((await project.readDocument('dailyStats/2030-01-14')).counts.conversation_opened).toBe(451);
});

it('counts each event once when two aggregations overlap', async () => {
  const project = await createTestProject(server);
  await insertEvents(project, repeatEvent(3, 'conversation_opened', getDaysAgo(2)));
  await Promise.all([server.runJob('aggregateAnalytics'), server.runJob('aggregateAnalytics')]);
  expect((await project.readDocument('dailyStats/2030-01-14')).counts.conversation_opened).toBe(3);
});
