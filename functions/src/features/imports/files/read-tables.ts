import { LIMITS, OperationError, type EncodedFile } from '@tafaddal/domain';
import { isUtf8 } from 'node:buffer';
import { readDelimitedText } from './read-delimited-text';
import { readWorkbook } from './read-workbook';
import type { Table } from './table';

const ZIP_SIGNATURE = '504b0304';
/** The container of an .xls file, and of an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const TEXT_FILE_NAME = /^[^.]*$|\.(csv|tsv|txt)$/i;

/** Returns the tables that the file may be meant as: a workbook's sheets, or a text split at each delimiter. */
export async function readTables({ fileName, contentBase64 }: EncodedFile): Promise<Table[]> {
  const byteCount = Buffer.byteLength(contentBase64, 'base64');
  if (byteCount === 0) return [];
  if (byteCount > LIMITS.importFileBytes) {
    throw new OperationError('import_file_too_large', `byteCount=${byteCount} exceeds ${LIMITS.importFileBytes}`);
  }
  const content = Buffer.from(contentBase64, 'base64');
  const signature = content.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbook(content);
  if (signature === COMPOUND_FILE_SIGNATURE || /\.xls$/i.test(fileName)) {
    throw new OperationError('import_xls_unsupported', `fileName=${fileName} is an .xls or an encrypted workbook`);
  }
  if (!TEXT_FILE_NAME.test(fileName)) {
    throw new OperationError('import_file_unreadable', `fileName=${fileName} is neither an .xlsx file nor CSV`);
  }
  // UTF-16 without a byte order mark can be valid UTF-8, with a zero byte for each ASCII character.
  if (!isUtf8(content) || content.includes(0)) {
    throw new OperationError('import_encoding_not_utf8', `fileName=${fileName} is not UTF-8 text`);
  }
  return readDelimitedText(content);
}
