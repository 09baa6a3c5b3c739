import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';

export function resolveDataDirectory(argument: string | undefined, scriptName: string): string {
  if (!argument) throw new Error(`data_directory is missing. Usage: npm run ${scriptName} -- <data_directory>`);
  // npm runs scripts in the package root; INIT_CWD is the directory in which the command was typed.
  const dataDirectory = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!statSync(dataDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`data_directory=${dataDirectory} does not exist or is not a directory`);
  }
  return dataDirectory;
}

function readDataFile(dataDirectory: string, fileName: string): string {
  const filePath = path.join(dataDirectory, fileName);
  if (!existsSync(filePath)) throw new Error(`data_directory=${dataDirectory} has no file ${fileName}`);
  return readFileSync(filePath, 'utf8');
}

function parseJson<Value>(json: string, schema: z.ZodType<Value>, failureMessage: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${failureMessage}: ${reason}`);
  }
}

export function readJsonFile<Value>(dataDirectory: string, fileName: string, schema: z.ZodType<Value>): Value {
  return parseJson(readDataFile(dataDirectory, fileName), schema, `${fileName} is not valid`);
}

/** Reads and validates a JSON Lines file. */
export function readRows<Row>(dataDirectory: string, fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  return readDataFile(dataDirectory, fileName)
    .split('\n')
    .flatMap((line, index) =>
      line.trim() === '' ? [] : [parseJson(line, rowSchema, `${fileName}:${index + 1} is not a valid row`)],
    );
}

/** Every third row of a file is held out: rules must be written without reading it or its result. */
export function isHeldOut(rowIndex: number): boolean {
  return rowIndex % 3 === 2;
}
