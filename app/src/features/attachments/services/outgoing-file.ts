/** A file that is not uploaded yet. It has either `uri` or `savedFileId`. */
export interface OutgoingFile {
  attachmentId: string;
  mime: string;
  fileName?: string | null;
  durationSeconds?: number;
  uri?: string;
  /** The saved reply's file, which the server copies. */
  savedFileId?: string;
}

export type PhotoFile = Required<Pick<OutgoingFile, 'uri' | 'mime'>>;
