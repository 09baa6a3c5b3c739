import { hasRemoteImage } from '@tafaddal/domain';
import { enqueueLinkPreview } from '@server/features/link-previews/tasks';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { getDescendants } from '@server/infrastructure/firestore/references';
import { defineMigrationStep } from '../migration-step';

/** The deployed functions fetch the thumbnails, so the operator's computer contacts no linked host. */
export const replacePreviewImages = defineMigrationStep({
  name: 'Replace remote link preview images',
  createQuery: ({ project }) => getDescendants(project.ref, MESSAGES),
  isOutdated: ({ linkPreview }) => hasRemoteImage(linkPreview),
  migrateDocument(context, message) {
    context.transaction.update(message.ref, 'linkPreview.image', null);
    enqueueLinkPreview(context, { ...message, messageId: message.id });
  },
});
