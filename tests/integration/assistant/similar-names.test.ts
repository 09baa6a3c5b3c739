import { expect, it } from 'vitest';
import { connectTestChannel } from '../../support/test-channel';
import { startTestServer } from '../../support/test-server';
import { createAssistantFixture, getCardIds } from './assistant-fixture';

const server = await startTestServer();

it.each([
  ['محمد علي', 'علي محمد'],
  ['نورة', 'نورهان'],
])('answers about %s, although the order of %s is newer, open and last shown', async (name, otherName) => {
  const { owner, addCustomer, addOrder } = await createAssistantFixture(server);
  const id = await addOrder(await addCustomer(name), { status: 'ready' });
  const contextCards = [{ kind: 'order', id: await addOrder(await addCustomer(otherName)) }];
  for (const text of [`وش آخر طلب ل${name}؟`, `خلي طلب ${name} جاهز`]) {
    expect((await owner.askAssistant(text, { contextCards })).cards, text).toEqual([{ kind: 'order', id }]);
  }
});

it('asks before it writes to the only customer with a similar name, even if she was last shown', async () => {
  const { project, owner, readAction } = await createAssistantFixture(server);
  const channel = await connectTestChannel(server, project);
  await channel.startConversation('مرحبا', { name: 'نورهان' });
  const text = 'أرسل لنور: طلبك جاهز';
  const answer = await owner.askAssistant(text);
  expect(answer).toMatchObject({ followUp: 'choice', cards: [{ kind: 'contact', name: 'نورهان' }] });
  expect(await owner.askAssistant(text, { contextCards: answer.cards, isCardChosen: false })).toEqual(answer);
  const action = await owner.proposeAction(text, { contextCards: answer.cards, isCardChosen: true });
  expect((await readAction(action)).payload.customerName).toBe('نورهان');
});

it('asks for the customer and then for the order, although only one customer has orders', async () => {
  const { owner, addCustomer, addOrder, readAction } = await createAssistantFixture(server);
  const [customerId, otherId] = [await addCustomer('محمد علي'), await addCustomer('علي محمد')];
  const orderIds = [await addOrder(customerId), await addOrder(customerId)];
  const text = 'خلي طلب علي جاهز';
  const chooseCard = (kind, id) => ({ contextCards: [{ kind, id }], isCardChosen: true });
  expect(getCardIds(await owner.askAssistant(text)).sort()).toEqual([customerId, otherId].sort());
  expect(getCardIds(await owner.askAssistant(text, chooseCard('contact', customerId)))).toEqual(orderIds.toReversed());
  const action = await owner.proposeAction(text, chooseCard('order', orderIds[0]));
  expect((await readAction(action)).payload).toMatchObject({ customerId, recordId: orderIds[0] });
});

it('books for a first name, but asks if it is only part of another name', async () => {
  const { owner, addCustomer, readAction } = await createAssistantFixture(server, { type: 'clinic' });
  const customerId = await addCustomer('محمد علي');
  expect(await owner.askAssistant('احجز لعلي بكرة الساعة 10')).toMatchObject({ followUp: 'choice' });
  expect((await readAction(await owner.proposeAction('احجز لمحمد بكرة الساعة 10'))).payload).toMatchObject({
    customerId,
  });
});
