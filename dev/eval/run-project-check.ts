import { createDependencies } from '@tafaddal/functions/src/create-dependencies';
import type { Dependencies } from '@tafaddal/functions/src/infrastructure/dependencies';
import { callOperation } from '../call-operation';
import { getAdminEnvironment, startEmulators } from '../launcher/emulators';
import { ServiceGroup } from '../launcher/service-group';
import { getPortOffset } from '../port-offset';
import { seedUser } from '../seed/seed-user';
import { createDevSettings } from '../settings';

export const OWNER_ID = 'owner';
export const PROJECT_ID = 'shop';

/** Runs `listFailures` on an empty shop in the Firestore emulator, and throws if it returns any. */
export async function runProjectCheck(
  caseCount: number,
  listFailures: (dependencies: Dependencies, services: ServiceGroup) => Promise<string[]>,
): Promise<void> {
  const portOffset = getPortOffset('server');
  Object.assign(process.env, getAdminEnvironment(portOffset));
  const dependencies = createDependencies(createDevSettings(portOffset));
  const services = new ServiceGroup();
  try {
    await services.add(startEmulators({ portOffset, only: ['firestore'] }));
    await seedUser(dependencies.db, OWNER_ID, { email: 'owner@tafaddal.test', displayName: 'Owner', locale: 'ar' });
    const project = { projectId: PROJECT_ID, name: 'Shop', timezone: 'Asia/Riyadh', hours: [] };
    await callOperation(dependencies, OWNER_ID, 'createProject', { ...project, type: 'shop' });

    const failures = await listFailures(dependencies, services);
    const summary = `${caseCount - failures.length} of ${caseCount} cases pass`;
    if (failures.length > 0) throw new Error([...failures, summary].join('\n'));
    console.log(summary);
  } finally {
    await services.stop();
  }
}
