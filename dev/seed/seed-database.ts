import { CHANNELS } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { readQuery } from '@tafaddal/functions/src/infrastructure/firestore/read';
import { getCollection } from '@tafaddal/functions/src/infrastructure/firestore/references';
import { CLINIC } from './data/clinic';
import { SHOP } from './data/shop';
import { SeededRandom } from './random';
import type { SampleBusiness } from './sample-business';
import { seedAnalytics } from './seed-analytics';
import { seedAppointments } from './seed-appointments';
import { createSeedServer, type SeedContext, type SeedServer, type SeedTarget } from './seed-context';
import { seedConversation, seedRecordDraft } from './seed-conversation';
import { seedCustomers } from './seed-customers';
import { seedOrders } from './seed-orders';
import { seedProject } from './seed-project';
import { seedUser } from './seed-user';
import { TEST_LOGINS } from './test-logins';

async function seedBusiness(server: SeedServer, business: SampleBusiness): Promise<void> {
  const project = await seedProject(server, business);
  const channelList = await readQuery(getCollection(project.ref, CHANNELS));
  const channels = Object.fromEntries(channelList.map((channel) => [channel.kind, channel])) as SeedContext['channels'];
  await server.db.runTransaction(async (transaction) => {
    const context = {
      ...server,
      business,
      project,
      channels,
      transaction,
      random: new SeededRandom(),
      now: new Date(),
    };
    seedCustomers(context);
    for (const conversation of business.conversations) seedConversation(context, conversation);
    if (business.type === 'shop') seedOrders(context);
    else seedAppointments(context);
    seedAnalytics(context);
  });
  await server.db.runTransaction(async (transaction) => {
    for (const sample of business.conversations) {
      await seedRecordDraft({ project, transaction, now: new Date() }, sample);
    }
  });
}

export async function seedDatabase(target: SeedTarget): Promise<void> {
  for (const [userId, { email, displayName }] of Object.entries(TEST_LOGINS)) {
    await seedUser(target.db, userId, { email, displayName, locale: 'ar' });
  }
  // The project that a user joined last opens first.
  for (const business of [CLINIC, SHOP]) await seedBusiness(createSeedServer(target), business);
}
