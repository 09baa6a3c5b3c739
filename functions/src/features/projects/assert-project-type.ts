import { OperationError, type Project, type ProjectType, type WithId } from '@tafaddal/domain';

export function assertProjectType(project: WithId<Project>, expectedType: ProjectType): void {
  if (project.type === expectedType) return;
  throw new OperationError(
    'wrong_project_type',
    `projectId=${project.id} has type=${project.type}, expected type=${expectedType}`,
  );
}
