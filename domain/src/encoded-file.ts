/** A small file in an operation's input or output. */
export interface EncodedFile {
  fileName: string;
  contentBase64: string;
}
