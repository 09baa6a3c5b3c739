import type { savedRepliesErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '@/infrastructure/i18n/translation-types';

export const savedRepliesEn = {
  add: 'Add a reply',
  search: 'Search saved replies',
  usageHint: 'Type / in a conversation to use one',
  emptyTitle: 'No saved replies yet',
  emptyMessage: 'Save what you send all day, such as the menu or your IBAN, and send it in two taps.',
  editor: {
    newTitle: 'New saved reply',
    editTitle: 'Edit the saved reply',
    shortcut: 'Shortcut',
    shortcutHint: 'A word to type after /, such as menu.',
    text: 'Text',
    insertName: 'Customer’s name',
    nameVariable: '{name}',
    file: 'File',
    fileHint: 'Optional. It is sent with the text.',
    removeFile: 'Remove the file',
    saved: 'Reply saved',
    delete: 'Delete the reply',
    deleteTitle: 'Delete this saved reply?',
    deleteMessage: 'Messages that were already sent stay as they are.',
    deleted: 'Reply deleted',
  },
  panel: {
    search: 'Search replies and the FAQ',
    send: 'Send now: {{title}}',
    noMatch: 'No saved reply or question matches.',
    askOwner: 'No saved replies yet. The owner can add them in Settings.',
    fileRefused: 'File not supported here',
  },
  errors: {
    shortcut_taken: 'Another reply has this shortcut. Choose a different one.',
    saved_reply_limit_reached: 'You have reached the limit of saved replies. Delete one to add another.',
  } satisfies ErrorTranslations<typeof savedRepliesErrors>,
} as const;
