/** The query parameter that makes the web app open a path in a given project, instead of the last used one. */
export const PROJECT_PARAMETER = 'project';

export type AppPath = '/settings/storage' | `/${string}`;

export function getConversationPath(conversationId: string): AppPath {
  return `/conversations/${conversationId}`;
}

/** Every link to a project's screen that leaves the app is built here. */
export function getProjectLink(projectId: string, path: AppPath): string {
  return `${path}?${PROJECT_PARAMETER}=${projectId}`;
}
