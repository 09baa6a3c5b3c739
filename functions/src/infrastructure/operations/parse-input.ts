import { OperationError, type OperationName, type ParsedOperationInput } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { inspect } from 'node:util';
import type * as z from 'zod';
import { parseWellFormedJson } from '../json';

const REPORTED_ISSUE_COUNT = 3;
const SECRET_PARAMETERS = ['accessToken', 'appSecret', 'code', 'deviceToken'];

function describeIssue({ path, input, message }: z.core.$ZodIssue): string {
  const parameter = path.join('.') || 'input';
  if (SECRET_PARAMETERS.includes(parameter)) return `${parameter}: ${message}`;
  return `${parameter}=${inspect(input, { depth: -1, maxStringLength: 60 })}: ${message}`;
}

/** Removes unknown fields and normalizes the others. */
export function parseWithSchema<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(parseWellFormedJson(JSON.stringify(data ?? {})), { reportInput: true });
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, REPORTED_ISSUE_COUNT);
  throw new OperationError('invalid_input', issues.map(describeIssue).join('; '));
}

export function parseInput<Name extends OperationName>(name: Name, data: unknown): ParsedOperationInput<Name> {
  return parseWithSchema<z.ZodType>(OPERATIONS[name].input, data) as ParsedOperationInput<Name>;
}
