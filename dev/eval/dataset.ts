import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';

/** A fault in the command's argument or data files, which is reported without a stack trace. */
export class DatasetError extends Error {}

/** Reads and validates a JSON Lines file. */
export function readRows<Row>(dataDirectory: string, fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const filePath = path.join(dataDirectory, fileName);
  if (!existsSync(filePath)) throw new DatasetError(`data_directory=${dataDirectory} has no file ${fileName}`);
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      try {
        return line.trim() === '' ? [] : [rowSchema.parse(JSON.parse(line))];
      } catch (error) {
        const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
        throw new DatasetError(`${filePath}:${index + 1} is not a valid row: ${reason}`);
      }
    });
}

/** Every third row of a file is held out: rules must be written without reading it or its result. */
export function isHeldOut(rowIndex: number): boolean {
  return rowIndex % 3 === 2;
}
