import { grantConsent } from '../../support/assistant-project';
import { createTestProject } from '../../support/test-project';
import type { TestServer } from '../../support/test-server';

export const getCardIds = ({ cards }) => cards.map(({ id }) => id);

/** A project with consent, whose members read English. */
export async function createAssistantFixture(server: TestServer, overrides = {}) {
  const project = await createTestProject(server, overrides);
  await grantConsent(server, project);

  async function prepareMember(member: typeof project.owner) {
    await server.db.doc(`users/${member.id}`).update({ locale: 'en' });
    await member.call('setMemberAiConsent', server.dependencies.aiDisclosure);
    const askAssistant = (text: string, input = {}) => member.call('assistantAsk', { text, ...input });
    async function proposeAction(text: string, input = {}) {
      const answer = await askAssistant(text, input);
      if (answer.cards[0]?.kind !== 'action') throw new Error(`text=${text} gave no action: ${answer.text}`);
      return { actionId: answer.cards[0].id };
    }
    return { ...member, askAssistant, proposeAction };
  }

  const owner = await prepareMember(project.owner);
  return {
    project,
    owner,
    addEmployee: async (grant) => prepareMember(await project.insertMember(grant)),
    readAction: ({ actionId }) => project.readDocument(`assistantActions/${actionId}`),
    addCustomer: async (name: string, phone = null) => (await owner.call('saveCustomer', { name, phone })).customerId,
    async addOrder(customerId: string, fields = {}) {
      const order = { customerId, items: [{ name: 'Kunafa', qty: 2, unitPrice: 65 }], notes: '', status: 'new' };
      return (await owner.call('saveOrder', { ...order, ...fields })).orderId;
    },
    async addAppointment(customerId: string, start: string, fields = {}) {
      const appointment = { customerId, start, staffId: owner.id, service: 'Filling', durationMin: 30 };
      return (await owner.call('saveAppointment', { ...appointment, ...fields })).appointmentId;
    },
  };
}
