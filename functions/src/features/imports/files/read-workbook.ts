import { LIMITS, OperationError } from '@tafaddal/domain';
import { createTableRow, MAX_TABLE_ROW_COUNT, type Cell, type Table } from './table';

/** Deflate expands a chunk at most 1,032 times, which bounds the memory of one step. */
const INFLATE_CHUNK_BYTES = 16 * 1024;
const MAX_SHEET_CELL_COUNT = 20_000_000;
const EXCEL_ROW_COUNT = 2 ** 20;
/** A `row` or `c` tag with the column letters and the row number of its address. */
const ADDRESSED_TAG = /<(?:\w+:)?(?:c|row)\b[^<>]*?\sr\s*=\s*["']([A-Z]*)(\d+)[^<>]*/g;

function assertUnpackedBytes(byteCount: number): void {
  if (byteCount <= LIMITS.importUnpackedBytes) return;
  throw new OperationError(
    'import_unpacked_too_large',
    `unpacked byteCount=${byteCount} exceeds ${LIMITS.importUnpackedBytes}`,
  );
}

/** The reader fills the whole rectangle up to the last cell that has a value, however few cells the file holds. */
function assertSheetExtent(xml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [tag, columnLetters = '', rowNumber] of xml.matchAll(ADDRESSED_TAG)) {
    if (columnLetters && !tag.endsWith('/')) {
      rowCount = Math.max(rowCount, Number(rowNumber));
      columnCount = Math.max(columnCount, 26 ** columnLetters.length);
    }
    if (rowCount * columnCount > MAX_SHEET_CELL_COUNT || Number(rowNumber) > EXCEL_ROW_COUNT) {
      throw new OperationError('import_unpacked_too_large', `a sheet extends to address=${columnLetters}${rowNumber}`);
    }
  }
}

/** Checks the sizes that the archive declares, and the bytes that it really inflates to. */
async function assertUnpackedSize(content: Buffer): Promise<void> {
  const { strFromU8, Unzip, UnzipInflate, unzipSync } = await import('fflate');
  let inflatedBytes = 0;
  const stream = new Unzip((file) => {
    file.ondata = (error, chunk) => void (inflatedBytes += error ? 0 : chunk.length);
    file.start();
  });
  stream.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += INFLATE_CHUNK_BYTES) {
    stream.push(content.subarray(offset, offset + INFLATE_CHUNK_BYTES));
    assertUnpackedBytes(inflatedBytes);
  }

  let declaredBytes = 0;
  const files = unzipSync(content, {
    filter({ name, originalSize }) {
      declaredBytes += originalSize;
      assertUnpackedBytes(declaredBytes);
      return name.endsWith('.xml');
    },
  });
  for (const file of Object.values(files)) assertSheetExtent(strFromU8(file));
}

/** Returns the sheets of an .xlsx file. */
export async function readWorkbook(content: Buffer): Promise<Table[]> {
  const { default: readXlsxFile } = await import('read-excel-file/universal');
  try {
    await assertUnpackedSize(content);
    const sheets = await readXlsxFile(new Uint8Array(content).buffer);
    return sheets.map(({ sheet, data }) => ({
      sheetName: sheet,
      rows: data
        .flatMap((values, index) => createTableRow(values as Cell[], index + 1) ?? [])
        .slice(0, MAX_TABLE_ROW_COUNT),
    }));
  } catch (error) {
    if (error instanceof OperationError) throw error;
    throw new OperationError('import_file_unreadable', `contentBase64 is not a valid .xlsx file: ${String(error)}`);
  }
}
