import { openConversation } from './support/conversations';
import { expect, test } from './support/fixtures';

test('the owner follows the storage warning and deletes old files', async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Omar' });
  await customer.sendMessage({ type: 'photo' });
  const storedFiles = project.ref.collection('attachments').where('isComplete', '==', true);
  await expect.poll(async () => (await storedFiles.get()).size).toBe(1);
  const [file] = (await storedFiles.get()).docs;
  await file.ref.update({ createdAt: new Date(0) });
  const [usageShardRef] = await project.ref.collection('attachmentUsage').listDocuments();
  await usageShardRef.update({ totalsByDay: { 0: { fileCount: 1, byteCount: file.get('byteCount') } } });
  await project.ref.update({ 'limits.storageBytes': file.get('byteCount') });
  await project.owner.call('getStorageUsage');

  await signIn(page, project.owner);
  await page.getByRole('button', { name: 'Free space' }).click();
  await page.getByRole('button', { name: 'Delete files older than a year' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText(/^0 KB of/)).toBeVisible();

  await page.goto('/');
  await openConversation(page, 'Omar');
  await expect(page.getByText('Deleted to free storage.')).toBeVisible();
  await expect(page.getByText('Free space')).toHaveCount(0);
});
