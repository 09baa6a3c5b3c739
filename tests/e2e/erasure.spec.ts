import { PROVIDER_SAMPLES } from '@tafaddal/dev/console/page/provider-samples';
import { getConversationRow, getMessage, openConversation } from './support/conversations';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test("erasing a customer deletes the device's copies of them, and keeps another customer's draft", async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const channel = await project.connectChannel('whatsapp');
  await channel.startConversation('Is my order ready?', { name: 'Omar' });
  await channel.startConversation(PROVIDER_SAMPLES.whatsapp['About a product'], { name: 'Zubaida' });
  const composer = page.getByRole('textbox', { name: 'Your reply' });
  const findStoredTexts = () =>
    page.evaluate(() =>
      ['Zubaida', 'KNAFEH_1KG', 'With quinces', 'At six'].filter((text) => JSON.stringify(localStorage).includes(text)),
    );
  await signIn(page, project.owner);
  await openConversation(page, 'Omar');
  await composer.fill('At six');
  await openConversation(page, 'Zubaida');
  await expect(getMessage(page, 'About a catalogue product')).toContainText('KNAFEH_1KG');
  await composer.fill('With quinces');
  await expect.poll(findStoredTexts).toHaveLength(4);

  await page.getByRole('button', { name: 'Erase this customer' }).click();
  await page.getByRole('button', { name: 'Erase for good' }).click();

  await expect(page.getByText('Customer erased.').first()).toBeVisible();
  await expect(getConversationRow(page, 'Zubaida')).toHaveCount(0);
  await expect.poll(findStoredTexts).toEqual(['At six']);
});
