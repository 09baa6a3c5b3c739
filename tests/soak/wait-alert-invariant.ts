import { WAIT_THRESHOLD_MS } from './soak-project';

const TIMESTAMP_RESOLUTION_MS = 1000;

function listStatusChanges({ versions }) {
  return versions
    .map((version, index) => ({ ...version, previous: versions[index - 1] }))
    .filter(({ status, previous }) => status !== previous?.status);
}

const isFailed = ({ deliveryState }) => deliveryState === 'failed';

/** Omits what the assistant sends in Waiting, which ends no wait. */
function listReplies({ outgoing, versions }) {
  const isBotAt = (time) => versions.findLast(({ commitTime }) => commitTime <= time).status === 'bot';
  return outgoing.filter(({ sender, createTime }) => sender === 'employee' || isBotAt(createTime));
}

function listAnswerTimes(conversation) {
  return listReplies(conversation).flatMap((reply) => (isFailed(reply) ? [] : reply.createTime));
}

/** A wait ends with an answer, or when an employee closes or returns the conversation. */
function listEndTimes(conversation) {
  const decisions = listStatusChanges(conversation).filter(
    ({ status, previous }) =>
      status === 'closed' || (status === 'bot' && previous?.status === 'assigned' && previous.assigneeId),
  );
  return [...listAnswerTimes(conversation), ...decisions.map(({ commitTime }) => commitTime)];
}

/** The end times after which no wait resumes: each answer, and each close that no earlier reply's failure reverted. */
function listFinalEndTimes(conversation) {
  const failedReplies = listReplies(conversation).filter(isFailed);
  const closeTimes = listStatusChanges(conversation)
    .flatMap(({ status, commitTime }) => (status === 'closed' ? commitTime : []))
    .filter((time) => !failedReplies.some(({ createTime, updateTime }) => createTime < time && updateTime > time));
  return [...listAnswerTimes(conversation), ...closeTimes];
}

/** Groups the customer's messages by the time at which their wait ended, which is `Infinity` if it has not. */
function listWaits(conversation) {
  const endTimes = listEndTimes(conversation);
  const getEndTime = ({ createTime }) => Math.min(...endTimes.filter((time) => time > createTime));
  return [...new Set(conversation.inbound.map(getEndTime))].map((endTime) => ({
    endTime,
    firstMessage: conversation.inbound.find((message) => getEndTime(message) === endTime),
  }));
}

/** A queued reply counts as an answer until it fails, which behind a killed worker takes as long as its lease. */
function getDueTime(conversation, { startTime, endTime }) {
  const failureTimes = listReplies(conversation)
    .filter((reply) => isFailed(reply) && reply.createTime > startTime && reply.createTime < endTime)
    .map(({ updateTime }) => updateTime);
  return Math.max(startTime + WAIT_THRESHOLD_MS, ...failureTimes);
}

/** A killed worker's reply is failed until its receipt arrives, so it was no answer in a `version` of that interval. */
function restoreFailures(conversation, { failedMessageIds = [] }) {
  const outgoing = conversation.outgoing.map((reply) =>
    failedMessageIds.includes(reply.ref.id) ? { ...reply, deliveryState: 'failed' } : reply,
  );
  return { ...conversation, outgoing };
}

export function* checkWaitAlerts({ conversations, alerts, jobRuns }) {
  for (const conversation of conversations) {
    const { ref, versions, inbound } = conversation;
    for (const { firstMessage, endTime } of listWaits(conversation)) {
      const startTime = firstMessage.createTime;
      const dueTime = getDueTime(conversation, { startTime, endTime });
      const dueRun = jobRuns.find((jobRun) => jobRun.startTime > dueTime && jobRun.endTime < endTime);
      if (!dueRun) continue;

      const alert = alerts.find(
        ({ conversationId, createTime }) =>
          conversationId === ref.id && createTime > startTime && createTime < dueRun.endTime + 1,
      );
      if (!alert) {
        yield `${firstMessage.ref.path} was unanswered past the threshold without an alert`;
        continue;
      }
      const version = versions.findLast(({ commitTime }) => commitTime <= Math.max(alert.createTime, dueTime));
      const endTimes = listFinalEndTimes(restoreFailures(conversation, version));
      const lastEndTime = Math.max(0, ...endTimes.filter((time) => time < startTime));
      const oldestMessage = inbound.find(({ createTime }) => createTime > lastEndTime);
      const earliestTime = oldestMessage.sentAt.toMillis() - TIMESTAMP_RESOLUTION_MS;
      const waitingSince = version.waitingSince?.toMillis();
      if (!(waitingSince >= earliestTime && waitingSince <= startTime)) {
        yield `${firstMessage.ref.path} of createTime=${startTime} was alerted with waitingSince=${waitingSince}`;
      }
    }
  }
}
