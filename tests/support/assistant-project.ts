import { connectTestChannel } from './test-channel';
import { createTestProject, type TestProject } from './test-project';
import type { TestServer } from './test-server';

export const DELIVERY_QUESTION = 'هل عندكم توصيل؟';
export const DELIVERY_ANSWER = 'نعم، التوصيل بـ 15 ريالاً.';
export const DELIVERY_REPLY = `${DELIVERY_QUESTION}\n${DELIVERY_ANSWER}`;
export const WHATSAPP_DELIVERY_REPLY = `*${DELIVERY_QUESTION}*\n${DELIVERY_ANSWER}`;
export const HOLDING_LINE = 'شكراً لتواصلك. سيتابع معك أحد موظفينا بعد قليل.';
export const DRAFT_HOLDING_LINE = 'وصل طلبك إلى فريقنا لمراجعته. سيتابع معك أحد موظفينا بعد قليل.';
export const ORDER_REQUEST = 'أبغى 2 كيلو كنافة ونص كيلو بقلاوة الخميس 5 العصر توصيل';

/** The items of `ORDER_REQUEST`. */
export async function saveOrderedItems({ owner }) {
  const byWeight = { unit: 'كيلو', soldByWeight: true };
  await owner.call('saveCatalogItem', { ...byWeight, catalogItemId: 'kunafa', name: 'كنافة', price: 8 });
  await owner.call('saveCatalogItem', { ...byWeight, catalogItemId: 'baklava', name: 'بقلاوة', price: 14 });
}

/** Advances the clock first, because an approval is identified by its time. */
export function grantConsent(server: TestServer, project: TestProject) {
  server.clock.advance(1);
  return project.owner.call('grantAiConsent', server.dependencies.aiDisclosure);
}

export async function enableAssistant(server: TestServer, project: TestProject, channelId: string) {
  await project.owner.call('grantAiConsent', server.dependencies.aiDisclosure);
  await project.owner.call('setChannelAssistant', { channelId, enabled: true });
}

/** Leaves the project as a deployment with another AI provider would find it. */
export function outdateConsent(project: TestProject) {
  return project.ref.update({ aiDisclosureId: 'v1-previous-provider' });
}

/** A project with consent, one FAQ entry (id `delivery`), and a WhatsApp channel whose assistant is on. */
export async function createAssistantProject(server: TestServer) {
  const project = await createTestProject(server);
  await grantConsent(server, project);
  await project.owner.call('saveFaqEntry', {
    faqEntryId: 'delivery',
    question: DELIVERY_QUESTION,
    answer: DELIVERY_ANSWER,
  });
  const channel = await connectTestChannel(server, project);
  await project.owner.call('setChannelAssistant', { channelId: channel.id, enabled: true });
  return { project, channel };
}
