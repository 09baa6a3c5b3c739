import sharp from 'sharp';
import { getMessage, openConversation, sendReply } from './support/conversations';
import { expect, test } from './support/fixtures';
import { waitForDeferredChunk } from './support/offline';

const PDF = { name: 'menu.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7\n%%EOF') };

/** A portrait photo as a phone stores it: landscape pixels, an orientation tag and a location. */
async function createPhonePhoto() {
  const buffer = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'tan' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 57/1 0/1' } })
    .jpeg()
    .toBuffer();
  return { name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer };
}

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function chooseFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, buttonName).click()]);
  await fileChooser.setFiles(file);
}

function dispatchFile(page, eventType, { name, mimeType, buffer }) {
  return page.evaluate(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.content], file.name, { type: file.mimeType }));
      const isPaste = file.eventType === 'paste';
      document.dispatchEvent(
        isPaste
          ? new ClipboardEvent('paste', { clipboardData: transfer })
          : new DragEvent('drop', { dataTransfer: transfer }),
      );
    },
    { eventType, name, mimeType, content: buffer.toString() },
  );
}

test('saved replies, quotes, files and voice replies reach a WhatsApp customer', async ({
  page,
  context,
  stack,
  createProject,
  signIn,
}) => {
  const faq = [{ question: 'Do you deliver?', answer: 'Yes, within Amman.' }];
  const project = await createProject({ owner: { locale: 'en' }, faq });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Omar Khatib' });
  await customer.sendMessage('What do you have?');
  const expectedSends = [];
  async function expectSends(...sends) {
    expectedSends.push(...sends);
    await expect.poll(() => stack.callConsole('listSentMessages', customer.id)).toMatchObject(expectedSends);
  }

  await test.step('a saved reply with a file is sent in two taps, also from offline', async () => {
    await signIn(page, project.owner, '/settings/saved-replies');
    await getButton(page, 'Add a reply').click();
    await page.getByRole('textbox', { name: 'Shortcut' }).fill('menu');
    await page.getByRole('textbox', { name: 'Text' }).pressSequentially('Here,');
    await getButton(page, 'Customer’s name').click();
    await chooseFile(page, 'Document', PDF);
    await getButton(page, 'Save').click();
    await expect(page.getByText('Reply saved')).toBeVisible();
    // Leaving the page stores this row, although the cache's next periodic write is still pending.
    await expect(page.getByRole('button', { name: /^menu/ })).toBeVisible();
    await page.goto('/');
    await openConversation(page, 'Omar');
    await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(faq[0].answer);
    await waitForDeferredChunk(page);
    await context.setOffline(true);
    await getButton(page, 'Saved replies').click();
    await getButton(page, 'Send now: menu').click();
    await expect(getMessage(page, 'menu.pdf')).toContainText('Queued');
    await context.setOffline(false);
    await expectSends({ type: 'document', text: 'Here, Omar' });
  });

  await test.step('a shortcut fills the draft, which can quote a message', async () => {
    await sendReply(page, '/ME');
    await expect(page.getByRole('textbox', { name: 'Your reply' })).toHaveValue('Here, Omar');
    await getButton(page, 'Remove the document').click();
    await getMessage(page, 'What do you have?').getByRole('button').press('Enter');
    await getButton(page, 'Reply').click();
    await expect(page.getByRole('textbox', { name: 'Your reply' })).toBeFocused();
    await sendReply(page, 'Kunafa');
    await expectSends({ text: 'Kunafa', body: { context: { message_id: expect.stringContaining('wamid') } } });
    await expect(getMessage(page, 'Kunafa')).toContainText('What do you have?');
  });

  await test.step('the same search finds an FAQ answer', async () => {
    await page.getByRole('textbox', { name: 'Your reply' }).fill('/deliver');
    await getButton(page, `Send now: ${faq[0].question}`).click();
    await expectSends({ text: faq[0].answer });
    await expect(page.getByRole('textbox', { name: 'Your reply' })).toHaveValue('');
  });

  await test.step('a number stays in order while it is edited in Arabic text, and the caret stays in it', async () => {
    const field = page.getByRole('textbox', { name: 'Your reply' });
    await field.fill('رقمنا 0795550177');
    await field.evaluate((input: HTMLTextAreaElement) => input.setSelectionRange(9, 9));
    await page.keyboard.type(' 6');
    expect(await field.inputValue()).toBe('رقمنا 079\u00A065550177');
    await field.press('Enter');
    await expectSends({ text: 'رقمنا \u2066079 65550177\u2069' });
  });

  await test.step('files are pasted or dropped, and a photo is resized without its location', async () => {
    await dispatchFile(page, 'drop', { ...PDF, name: 'files.zip', mimeType: 'application/zip' });
    await expect(page.getByText(/files\.zip.* cannot be sent here/)).toBeVisible();
    await dispatchFile(page, 'drop', PDF);
    await dispatchFile(page, 'paste', PDF);
    await getButton(page, 'Attach').click();
    await chooseFile(page, 'Photo', await createPhonePhoto());
    await expect(getButton(page, 'Remove the photo')).toBeVisible();
    const download = page.waitForResponse(
      (response) => response.url().includes('/attachments/') && response.status() === 200,
    );
    await getButton(page, 'Send').click();
    await expectSends({ type: 'document' }, { type: 'document' }, { type: 'image' });
    const { width, height, exif } = await sharp(await (await download).body()).metadata();
    expect([width, height, exif]).toEqual([1536, 2048, undefined]);
  });

  await test.step('a recording is converted, played and sent', async () => {
    await context.grantPermissions(['microphone']);
    await getButton(page, 'Record a voice reply').click();
    await expect(page.getByRole('timer')).toHaveText(/0:(?!0[01])/);
    await getButton(page, 'Stop recording').click();
    await getButton(page, 'Play the voice note').click();
    await getButton(page, 'Playback speed: 1×').click();
    await getButton(page, 'Playback speed: 1.5×').click();
    await expect(getButton(page, 'Playback speed: 2×')).toBeVisible();
    await getButton(page, 'Send').click();
    await expectSends({ type: 'audio' });
  });

  await test.step("a customer's voice note shows its length before it plays", async () => {
    await customer.sendMessage({ type: 'voice' });
    await expect(page.getByTestId('message').last().getByText('0:04', { exact: true })).toBeVisible();
  });
});

test('a visitor sends a photo and gets files and a read receipt, and the QR code prints', async ({
  openPage,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const { chatUrl } = await project.owner.call('connectChannel', { kind: 'webchat' });
  const visitorPage = await openPage({ locale: 'en' });
  await visitorPage.goto(chatUrl);
  await chooseFile(visitorPage, 'Attach a photo', PDF);
  await expect(visitorPage.getByRole('alert')).toContainText('not a photo');
  await chooseFile(visitorPage, 'Attach a photo', await createPhonePhoto());

  // Only a touch screen is offered the camera.
  const page = await openPage({ hasTouch: true });
  await signIn(page, project.owner);
  await openConversation(page, 'Photo');
  await expect(getButton(page, 'View the photo')).toBeEnabled();
  await getButton(page, 'Attach').click();
  await chooseFile(page, 'Document', PDF);
  await getButton(page, 'Attach').click();
  await chooseFile(page, 'Camera', await createPhonePhoto());
  await expect(getButton(page, 'Remove the photo')).toBeVisible();
  await getButton(page, 'Send').click();

  const [download] = await Promise.all([
    visitorPage.waitForEvent('download'),
    getButton(visitorPage, PDF.name).click(),
  ]);
  expect(download.suggestedFilename()).toBe(PDF.name);
  await expect(visitorPage.getByRole('img', { name: 'Photo', exact: true })).toHaveCount(2);
  await expect(visitorPage.getByText(/Seen/)).toBeVisible();

  await page.goto('/settings/channels');
  await page
    .getByRole('button', { name: /Web chat/ })
    .first()
    .click();
  await getButton(page, 'Print').click();
  await expect(page.locator('#print-frame')).toHaveAttribute('srcdoc', /<svg.+Scan to chat with us/s);
});
