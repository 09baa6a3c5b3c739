import { getPresetGrant, type Project } from '@tafaddal/domain';
import {
  CHANNELS,
  FAQ_ENTRIES,
  MEMBERS,
  PROJECTS,
  STAFF,
} from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { readDocument, type Stored } from '@tafaddal/functions/src/infrastructure/firestore/read';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import type { SampleBusiness } from './sample-business';
import type { SeedServer } from './seed-context';
import { TEST_LOGINS } from './test-logins';

/** The project's id is its type, and a channel's id is its kind. */
export async function seedProject(server: SeedServer, business: SampleBusiness): Promise<Stored<Project>> {
  const { type: projectId, businessInfo } = business;
  await server.callOperation('owner', 'createProject', { ...business, projectId });
  await server.callOperation('owner', 'updateProject', { projectId, businessInfo });

  const ref = getDocumentRef(server.db, PROJECTS, projectId);
  const createdAt = server.clock.now();
  const consent = { aiConsentAt: createdAt, aiDisclosureId: server.aiDisclosure.disclosureId };
  const batch = server.db.batch().update(ref, { ...consent, aiConsentUserId: 'owner' });
  batch.update(getDocumentRef(ref, MEMBERS, 'owner'), consent);
  for (const [id, entry] of Object.entries(business.faq)) {
    batch.create(getDocumentRef(ref, FAQ_ENTRIES, id), { ...entry, projectId, createdAt });
  }
  for (const { userId, preset } of business.employees) {
    const { email, displayName } = TEST_LOGINS[userId];
    batch.create(getDocumentRef(ref, MEMBERS, userId), {
      ...getPresetGrant(preset, business.type),
      projectId,
      userId,
      role: 'employee',
      status: 'active',
      invitedEmail: email,
      invitedBy: 'owner',
      expiresAt: null,
      aiConsentAt: null,
      aiDisclosureId: null,
      createdAt,
    });
    batch.create(getDocumentRef(ref, STAFF, userId), {
      displayName,
      hasAccount: true,
      active: true,
      assignable: true,
      bookable: false,
    });
  }
  for (const channel of business.channels) {
    const externalId = channel.kind === 'webchat' ? projectId : server.graphApi.createAccount(channel.kind).externalId;
    batch.create(getDocumentRef(ref, CHANNELS, channel.kind), {
      ...channel,
      projectId,
      externalId,
      connected: true,
      lastError: null,
      connectedBy: 'owner',
      firstEventAt: createdAt,
      createdAt,
    });
  }
  await batch.commit();
  return (await readDocument(ref)) as Stored<Project>;
}
