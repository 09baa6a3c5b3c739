import { addLocalDays, getLocalDate, getPresetGrant, type Project } from '@tafaddal/domain';
import { PROJECTS } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { requireDocument, type Stored } from '@tafaddal/functions/src/infrastructure/firestore/read';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import type { SampleBusiness } from './sample-business';
import type { SeedServer } from './seed-context';
import { TEST_LOGINS } from './test-logins';

/** Later than the last sample appointment. */
const CLOSURE_DAY_OFFSET = 12;

/** Sets the project up as its owner would, which also fills the audit log. Its id is its type; a channel's is its kind. */
export async function seedProject(
  { db, callOperation, aiDisclosure, graphApi }: SeedServer,
  business: SampleBusiness,
): Promise<Stored<Project>> {
  const { type: projectId, businessInfo } = business;
  await callOperation('owner', 'createProject', { projectId, ...business });
  const closureDate = addLocalDays(getLocalDate(new Date(), business.timezone), CLOSURE_DAY_OFFSET);
  const hoursExceptions = [{ name: 'الصيانة السنوية', from: closureDate, to: addLocalDays(closureDate, 1), hours: [] }];
  await callOperation('owner', 'updateProject', { projectId, businessInfo, hoursExceptions });
  await callOperation('owner', 'grantAiConsent', { projectId, disclosureId: aiDisclosure.disclosureId });
  for (const [faqEntryId, entry] of Object.entries(business.faq)) {
    await callOperation('owner', 'saveFaqEntry', { projectId, faqEntryId, ...entry });
  }
  for (const [shortcut, text] of Object.entries(business.savedReplies)) {
    await callOperation('owner', 'saveSavedReply', { projectId, shortcut, text });
  }
  for (const [catalogItemId, item] of Object.entries(business.catalog)) {
    await callOperation('owner', 'saveCatalogItem', { projectId, catalogItemId, ...item });
  }
  for (const { kind, name, assistantEnabled } of business.channels) {
    const account = kind === 'webchat' ? {} : graphApi.createAccount(kind);
    await callOperation('owner', 'connectChannel', { projectId, channelId: kind, kind, name, ...account });
    await callOperation('owner', 'setChannelAssistant', { projectId, channelId: kind, enabled: assistantEnabled });
  }
  for (const { userId, preset, channelIds = null } of business.employees) {
    const { email } = TEST_LOGINS[userId];
    await callOperation('owner', 'inviteMember', {
      projectId,
      email,
      ...getPresetGrant(preset, business.type),
      channelIds,
    });
    await callOperation(userId, 'acceptInvitation', { projectId });
  }
  return requireDocument(getDocumentRef(db, PROJECTS, projectId));
}
