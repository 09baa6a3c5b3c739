import * as z from 'zod';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';
import { createLineSchema, idSchema, revisionShape } from '../operations/fields';
import { normalizeLine } from '../text/normalize';

export const savedRepliesOperations = {
  saveSavedReply: defineOperation('settings', {
    ...revisionShape,
    savedReplyId: idSchema.optional(),
    shortcut: z
      .string()
      .overwrite((text) => normalizeLine(text).replace(/^\/|\/$/g, ''))
      .pipe(createLineSchema(1, 30)),
    text: z.string().trim().max(LIMITS.savedReplyLength),
    /** The reply's stored file, or the caller's upload to `SAVED_REPLY_SCOPE`. */
    attachmentId: idSchema.nullable().default(null),
  }).withOutput<{ savedReplyId: string }>(),
  deleteSavedReply: defineOperation('settings', { ...revisionShape, savedReplyId: idSchema }),
};
