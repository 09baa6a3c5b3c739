import { isDeepStrictEqual } from 'node:util';
import { type SoakProject, toEpochMs } from './soak-project';
import { AUTOMATIC_ECHO_TEXT, type SoakRun, TAG_PATTERN } from './soak-run';
import { checkWaitAlerts } from './wait-alert-invariant';

// The checks import no product code. They compare raw documents and commit times with what the test sent and what the
// fakes received.

const FORMATTING_CHARACTERS = /[*\p{Bidi_Control}]/gu;

async function listDocuments(query) {
  const { docs } = await query.get();
  return docs
    .map((snapshot) => ({
      ...snapshot.data(),
      ref: snapshot.ref,
      createTime: toEpochMs(snapshot.createTime),
      updateTime: toEpochMs(snapshot.updateTime),
    }))
    .sort((first, second) => first.createTime - second.createTime);
}

async function readConversations({ graphApi }: SoakRun, project: SoakProject) {
  const conversations = await listDocuments(project.ref.collection('conversations'));
  for (const conversation of conversations) {
    const messages = await listDocuments(conversation.ref.collection('messages'));
    Object.assign(conversation, {
      inbound: messages.filter(({ sender }) => sender === 'customer'),
      outgoing: messages.filter(({ sender, text }) => sender !== 'customer' && text !== AUTOMATIC_ECHO_TEXT),
      automaticEchoes: messages.filter(({ text }) => text === AUTOMATIC_ECHO_TEXT),
      deliveries: graphApi.sentMessages
        .filter(({ customerId }) => customerId === conversation.customerExternalId)
        .map((delivery) => ({ ...delivery, text: delivery.text.replace(FORMATTING_CHARACTERS, '') })),
      versions: project.versionsByConversationId.get(conversation.ref.id),
    });
  }
  return conversations;
}

function* checkExactlyOnce({ project, conversations }) {
  for (const { id, acknowledgedTexts, echoCount } of project.customers) {
    const echoes = conversations.find(({ customerExternalId }) => customerExternalId === id)?.automaticEchoes ?? [];
    if (echoes.length !== echoCount || !echoes.every(({ isAutomatic }) => isAutomatic)) {
      yield `customerId=${id} has isAutomatic=${echoes.map(({ isAutomatic }) => isAutomatic)} for echoCount=${echoCount}`;
    }
    const storedTexts = conversations
      .filter(({ customerExternalId }) => customerExternalId === id)
      .map(({ inbound }) => inbound.map(({ text }) => text).sort());
    if (!isDeepStrictEqual(storedTexts, [acknowledgedTexts.toSorted()])) {
      yield `customerId=${id} has storedTexts=${storedTexts} for acknowledgedTexts=${acknowledgedTexts}`;
    }
  }
  for (const { ref, outgoing, deliveries } of conversations) {
    // The test types no reply in a provider's own app, so such a message is the echo of one that is already stored.
    for (const message of outgoing.filter(({ sender, senderUserId }) => sender === 'employee' && !senderUserId)) {
      yield `${message.ref.path} is a stored echo of text=${message.text}`;
    }
    for (const text of new Set([...outgoing, ...deliveries].map((message) => message.text))) {
      const states = outgoing
        .filter((message) => message.text === text)
        .map((message) => message.failureCode ?? message.deliveryState);
      const sentCount = states.filter((state) => ['sent', 'delivered', 'seen'].includes(state)).length;
      const unknownCount = states.filter((state) => state === 'outcome_unknown').length;
      const deliveryCount = deliveries.filter((message) => message.text === text).length;
      if (deliveryCount < sentCount || deliveryCount > sentCount + unknownCount || states.includes('queued')) {
        yield `${ref.path} has deliveryCount=${deliveryCount} for states=${states} of text=${text}`;
      }
    }
  }
}

function* checkNoneUnattended({ project, conversations }) {
  for (const { ref, status, assigneeId, inbound, outgoing, deliveries, versions } of conversations) {
    // A customer asks an FAQ entry's own question, which the next assistant message repeats as a heading.
    const isAnswered = ({ text, createTime }) => {
      const reply = outgoing.find((message) => message.sender === 'assistant' && message.createTime > createTime);
      const question = text.replace(TAG_PATTERN, '').trim();
      return (
        reply?.text.includes(question) &&
        deliveries.some((delivery) => delivery.text === reply.text && delivery.sentAt >= createTime)
      );
    };
    const hasReachedStaff = ({ createTime }) =>
      versions.some((version) => version.status !== 'bot' && version.commitTime >= createTime);
    for (const message of inbound) {
      if (!isAnswered(message) && !hasReachedStaff(message)) {
        yield `${message.ref.path} was neither answered nor handed over`;
      }
    }

    const lastMessage = inbound.at(-1);
    const hasEmployeeReply = outgoing.some(
      ({ sender, createTime, text }) =>
        sender === 'employee' &&
        createTime > lastMessage.createTime &&
        deliveries.some((delivery) => delivery.text === text),
    );
    const isAttended = {
      waiting: true,
      assigned: assigneeId !== null && !project.removalTimesByUserId.has(assigneeId),
      bot: isAnswered(lastMessage) || hasEmployeeReply,
      closed: versions.findLast((version) => version.status !== 'closed').commitTime >= lastMessage.createTime,
    }[status];
    if (!isAttended) yield `${ref.path} is unattended with status=${status} and assigneeId=${assigneeId}`;
  }
}

function* checkRevocations({ project, conversations, loggedAiRequests }) {
  const findWithdrawal = (time) =>
    project.withdrawals.find(({ startTime, endTime }) => time > startTime && time < endTime);
  const isRemoved = (userId, time) => time > (project.removalTimesByUserId.get(userId) ?? Infinity);
  const inbound = conversations.flatMap((conversation) => conversation.inbound);
  const outgoing = conversations.flatMap((conversation) => conversation.outgoing);

  for (const { ref, createTime } of [...loggedAiRequests, ...outgoing.filter(({ sender }) => sender === 'assistant')]) {
    if (findWithdrawal(createTime)) yield `${ref.path} was created without consent`;
  }
  // The log has been checked above, so a request is authorized if it has an earlier entry of its own.
  const unmatchedEntries = new Set(loggedAiRequests);
  for (const { tags, time } of project.aiRequests) {
    const { ref } = inbound.find(({ text }) => text.includes(tags.at(-1)));
    const entry = [...unmatchedEntries].find(({ messageIds }) => messageIds.at(-1) === ref.id);
    if (!unmatchedEntries.delete(entry) || entry.createTime > time + 1) {
      yield `${ref.path} was in an unlogged AI request`;
    }
  }

  for (const { name, userId, startTime } of project.acceptedCalls) {
    if (isRemoved(userId, startTime)) yield `operation=${name} was accepted from removed userId=${userId}`;
  }
  for (const { ref, senderUserId, createTime } of outgoing) {
    if (isRemoved(senderUserId, createTime)) yield `${ref.path} was created by removed userId=${senderUserId}`;
  }
  for (const { ref, versions } of conversations) {
    for (const [index, { assigneeId, commitTime }] of versions.entries()) {
      const isAssignment = assigneeId !== versions[index - 1]?.assigneeId;
      if (isAssignment && isRemoved(assigneeId, commitTime)) {
        yield `${ref.path} was assigned to removed userId=${assigneeId}`;
      }
    }
  }
}

/** Splits a conversation's history at each opening. `path` lists its statuses, such as `bot waiting assigned closed`. */
function listEpisodes({ ref, versions, outgoing }) {
  const changes = versions.filter(({ status }, index) => status !== versions[index - 1]?.status);
  if (changes.length !== versions.at(-1).statusVersion) throw new Error(`The listener missed a status of ${ref.path}`);
  const startTimes = changes
    .filter((_, index) => index === 0 || changes[index - 1].status === 'closed')
    .map(({ commitTime }) => commitTime);
  return startTimes.map((startTime, index) => {
    const isInEpisode = (time) => time >= startTime && time < (startTimes[index + 1] ?? Infinity);
    const replies = outgoing.filter(
      ({ senderUserId, createTime, deliveryState }) =>
        senderUserId && deliveryState !== 'failed' && isInEpisode(createTime),
    );
    return {
      path: changes.flatMap(({ status, commitTime }) => (isInEpisode(commitTime) ? status : [])).join(' '),
      responderIds: [...new Set(replies.map(({ senderUserId }) => senderUserId))],
    };
  });
}

function* checkAnalytics({ project, conversations, analytics, performance }) {
  const episodes = conversations.flatMap(listEpisodes);
  const expectedCounts = {
    conversations: episodes.length,
    newCustomers: project.customers.length,
    handovers: episodes.flatMap(({ path }) => path.match(/bot waiting/g) ?? []).length,
    assistantResolved: episodes.filter(({ path }) => path.endsWith('closed') && !path.includes('waiting')).length,
  };
  for (const [metric, expected] of Object.entries(expectedCounts)) {
    const { current } = analytics[metric];
    if (current !== expected) yield `projectId=${project.projectId} reports ${metric}=${current}, expected=${expected}`;
  }
  for (const { userId } of project.employees) {
    const expected = episodes.filter(({ responderIds }) => responderIds.includes(userId)).length;
    const { conversationCount = 0 } = performance.employees.find((employee) => employee.userId === userId) ?? {};
    if (conversationCount !== expected) {
      yield `userId=${userId} has conversationCount=${conversationCount}, expected=${expected}`;
    }
  }
}

/** Each check takes the result of `readFinalState` and yields its violations. */
export const INVARIANTS = {
  'Each acknowledged message is stored once, and none is delivered twice': checkExactlyOnce,
  'Each conversation is answered, with an employee, or in Waiting': checkNoneUnattended,
  'Each wait past the threshold caused an alert with its true start': checkWaitAlerts,
  'Nothing is authorized after a withdrawal or written after a removal': checkRevocations,
  'Analytics equal an independent count': checkAnalytics,
};

export async function readFinalState(run: SoakRun, project: SoakProject) {
  return {
    project,
    analytics: await project.owner.call('getAnalytics', { periodDays: 7 }),
    performance: await project.owner.call('getPerformance', { periodDays: 7 }),
    jobRuns: run.jobRuns,
    alerts: await listDocuments(project.ref.collection('alerts')),
    loggedAiRequests: await listDocuments(project.ref.collection('aiRequests')),
    conversations: await readConversations(run, project),
  };
}
