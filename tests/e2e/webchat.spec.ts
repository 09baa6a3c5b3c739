import AxeBuilder from '@axe-core/playwright';
import type { FrameLocator, Page } from '@playwright/test';
import { startHttpServer } from '@tafaddal/dev/http-server';
import { insertDocuments } from '../support/insert-documents';
import { test as base, expect } from './support/fixtures';

const MARKUP = '<img src=x onerror=alert(1)><b>عرض</b>';

const test = base.extend({
  chat: async ({ createProject }, provide) => {
    const project = await createProject();
    const readConversation = async () => (await project.ref.collection('conversations').get()).docs[0];
    await provide({
      ...(await project.connectChannel('webchat')),
      project,
      readConversation,
      async sendStaffReply(text: string) {
        await expect.poll(readConversation).toBeDefined();
        await project.owner.call('sendMessage', {
          conversationId: (await readConversation()).id,
          messageId: 'reply',
          text,
        });
      },
      async listMessages() {
        const messages = await (await readConversation())?.ref.collection('messages').orderBy('sentAt').get();
        return messages?.docs.map((message) => message.data());
      },
    });
  },
});

test.use({ locale: 'ar-JO' });

async function sendVisitorMessage(chatPage: Page | FrameLocator, text: string) {
  await chatPage.getByRole('textbox', { name: 'رسالتك' }).fill(text);
  await chatPage.getByRole('button', { name: 'إرسال' }).click();
}

test('a staff reply turns seen, markup stays text, and both survive a reload', async ({ page, chat }) => {
  await page.goto(chat.chatUrl);
  await sendVisitorMessage(page, MARKUP);
  await chat.sendStaffReply(MARKUP);
  await expect.poll(chat.listMessages).toMatchObject([{ sender: 'customer' }, { deliveryState: 'seen' }]);
  await page.getByRole('textbox').fill('مسودة');
  await page.reload();
  await expect(page.getByRole('log').getByText(MARKUP)).toHaveCount(2);
  await expect(page.getByRole('log').locator('img, b')).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveValue('مسودة');
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
});

test('a long chat loads its earlier messages after a reload', async ({ page, chat }) => {
  await page.goto(chat.chatUrl);
  await sendVisitorMessage(page, 'الأحدث');
  await expect.poll(chat.listMessages).toHaveLength(1);
  const [message] = await chat.listMessages();
  await insertDocuments(
    (await chat.readConversation()).ref.collection('messages'),
    Array.from({ length: 120 }, (_value, index) => ({
      ...message,
      externalId: `m${index}`,
      text: `رسالة ${index}`,
      sentAt: new Date(1e12 + index),
    })),
  );
  await page.reload();
  const button = page.getByRole('button', { name: 'عرض الرسائل السابقة' });
  await button.click();
  await expect(page.locator('.message')).toHaveCount(121);
  await expect(button).toBeHidden();
  await expect(page.getByText(/رسالة \D?21\D?$/)).toBeInViewport();
});

test('an assistant reply is labelled as automated', async ({ page, createProject }) => {
  const faq = [{ question: 'هل يوجد توصيل؟', answer: 'نعم، نوصل داخل عمّان.' }];
  const project = await createProject({ aiConsent: true, faq });
  await page.goto((await project.connectChannel('webchat')).chatUrl);
  await sendVisitorMessage(page, 'هل يوجد توصيل؟');
  await expect(page.getByRole('log')).toContainText(/رد آلي.*نوصل داخل عمّان/s);
});

test('messages whose responses were lost are stored once and in order after a reload', async ({ page, chat }) => {
  await page.goto(chat.chatUrl);
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()));
  await sendVisitorMessage(page, 'الأولى');
  await sendVisitorMessage(page, 'الثانية');
  await expect(page.getByRole('alert')).toContainText('لا يوجد اتصال');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect.poll(chat.listMessages).toMatchObject([{ text: 'الأولى' }, { text: 'الثانية' }]);
  await expect(page.getByText('جارٍ الإرسال…')).toHaveCount(0);
  await expect(page.getByText(/الأولى|الثانية/)).toHaveText(['الأولى', 'الثانية']);
});

test('a visitor corrects their number and leaves their details', async ({ page, chat }) => {
  await page.goto(chat.chatUrl);
  await sendVisitorMessage(page, 'مرحبا');
  await page.getByRole('button', { name: 'اترك اسمك ورقمك' }).click();
  await page.getByLabel('الاسم').fill('رامي');
  await page.getByLabel('رقم الهاتف').fill('٠٧٩٥٥٥٠١٤');
  await page.getByRole('button', { name: 'حفظ' }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('رقم الهاتف غير صحيح');
  await page.getByLabel('رقم الهاتف').fill('٠٧٩٥٥٥٠١٤٨');
  await page.getByRole('button', { name: 'حفظ' }).click();
  await expect(page.getByRole('status')).toHaveText('شكراً لك، وصلتنا بياناتك.');
  const { docs } = await chat.project.ref.collection('customers').get();
  expect(docs[0].data()).toMatchObject({ name: 'رامي', phone: '+962795550148' });
});

test('the embed code opens the chat, and a reply is only delivered while it is closed', async ({ page, chat }) => {
  const site = await startHttpServer((_request, response) =>
    response.setHeader('content-type', 'text/html').end(chat.embedCode),
  );
  await page.goto(site.url).finally(site.stop);
  const frame = page.frameLocator('iframe');
  await page.getByRole('button', { name: 'تحدّث معنا' }).click();
  await sendVisitorMessage(frame, 'مرحبا');
  await frame.getByRole('button', { name: 'إغلاق المحادثة' }).click();
  await chat.sendStaffReply('أهلاً بك');
  await expect.poll(chat.listMessages).toMatchObject([{ text: 'مرحبا' }, { deliveryState: 'delivered' }]);
  await page.getByRole('button', { name: 'ردود جديدة: 1' }).click();
  await expect(frame.getByRole('log').getByText('أهلاً بك')).toBeVisible();
  await expect.poll(chat.listMessages).toMatchObject([{ text: 'مرحبا' }, { deliveryState: 'seen' }]);
});
