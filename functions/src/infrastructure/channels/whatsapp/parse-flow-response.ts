import * as z from 'zod';
import { parseWellFormedJson } from '@server/infrastructure/json';
import { joinTexts } from '../graph/webhook-fields';
import type { InboundContent } from '../inbound-event';

const fieldsSchema = z.record(z.string(), z.unknown());

function formatValue(value: unknown): string {
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  if (Array.isArray(value)) return joinTexts(value.map(formatValue), ', ');
  return joinTexts(Object.entries(value).map(([name, field]) => `${name}: ${formatValue(field)}`));
}

/** One line for each submitted field. A `responseJson` that is no JSON object is kept as it is. */
export function parseFlowResponse(responseJson: string): InboundContent {
  try {
    const fields = fieldsSchema.parse(parseWellFormedJson(responseJson));
    // The business sets the token; the customer did not submit it.
    delete fields.flow_token;
    return { contentType: 'form', text: formatValue(fields) };
  } catch {
    return { contentType: 'form', text: responseJson };
  }
}
