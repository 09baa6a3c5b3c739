import { expect, type Page } from '@playwright/test';

export function getConversationRow(page: Page, customerName: string) {
  return page.getByTestId('conversation-row').filter({ hasText: customerName });
}

export function getMessage(page: Page, text: string) {
  return page.getByTestId('message').filter({ hasText: text });
}

export async function openConversation(page: Page, customerName: string) {
  await getConversationRow(page, customerName).click();
  await expect(page.getByTestId('message').first()).toBeVisible();
}

/** Requires the English locale. */
export async function sendReply(page: Page, text: string) {
  const composer = page.getByRole('textbox', { name: 'Your reply' });
  await composer.fill(text);
  await composer.press('Enter');
}

/** Requires the English locale. */
export async function attachPhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach', exact: true }).click();
  await page.getByRole('button', { name: 'Photo', exact: true }).click();
  await (await fileChooser).setFiles('dev/fakes/graph/samples/photo.jpg');
  await expect(page.getByRole('button', { name: 'Remove the photo' })).toBeVisible();
}
