import { PROJECT_SCHEMA_VERSION, type Project } from '@tafaddal/domain';
import { PROJECTS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { countDocuments, readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import type { MigrationDependencies, MigrationStep } from './migration-step';
import { assertEncryptionSecretMatches } from './steps/encrypt-channel-secrets';

const DOCUMENTS_PER_PROGRESS_LINE = 5000;

interface MigrationOptions {
  steps: MigrationStep[];
  reportProgress(line: string): void;
}

async function migrateProject(
  dependencies: MigrationDependencies,
  project: Stored<Project>,
  { steps, reportProgress }: MigrationOptions,
): Promise<void> {
  for (const step of steps) {
    let readCount = 0;
    let changedCount = 0;
    const reportCounts = (): void =>
      reportProgress(`projectId=${project.id}: ${step.name}: ${changedCount} of ${readCount} documents changed`);
    await step.run({ ...dependencies, project }, (isChanged) => {
      if (isChanged) changedCount++;
      if (++readCount % DOCUMENTS_PER_PROGRESS_LINE === 0) reportCounts();
    });
    reportCounts();
  }
  await dependencies.db.runTransaction(async (transaction) => {
    // The project may have been purged during its steps.
    if (await readDocument(project.ref, transaction)) {
      transaction.update(project.ref, { schemaVersion: PROJECT_SCHEMA_VERSION });
    }
  });
}

/**
 * Raises a project's `schemaVersion` only after all of its steps succeeded, so the next run resumes with the projects
 * that are left. A project that fails does not stop the others.
 */
export async function migrateDatabase(dependencies: MigrationDependencies, options: MigrationOptions): Promise<void> {
  const { reportProgress } = options;
  await assertEncryptionSecretMatches(dependencies);
  const projects = getCollection(dependencies.db, PROJECTS);
  const outdatedProjects = projects.where('schemaVersion', '<', PROJECT_SCHEMA_VERSION).orderBy('schemaVersion');
  const outdatedCount = await countDocuments(outdatedProjects);
  reportProgress(`${outdatedCount} of ${await countDocuments(projects)} projects need migration`);

  let migratedCount = 0;
  let failedCount = 0;
  await processDocuments(outdatedProjects, async (project) => {
    try {
      await migrateProject(dependencies, project, options);
      reportProgress(`projectId=${project.id}: migrated (${++migratedCount} of ${outdatedCount})`);
    } catch (error) {
      failedCount++;
      reportProgress(`projectId=${project.id}: failed: ${error instanceof AggregateError ? error.cause : error}`);
    }
  });
  if (failedCount > 0) throw new Error(`${failedCount} of ${outdatedCount} projects failed; run the migration again`);
  reportProgress(`Every project has schemaVersion=${PROJECT_SCHEMA_VERSION}`);
}
