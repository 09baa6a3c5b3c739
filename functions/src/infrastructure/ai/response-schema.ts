import * as z from 'zod';

/**
 * The JSON Schema of what `schema` parses. Strict structured output requires every property and allows no default, and
 * Gemini refuses the `$schema` keyword.
 */
export function createResponseSchema(schema: z.ZodType): Record<string, unknown> {
  const responseSchema = z.toJSONSchema(schema, {
    io: 'input',
    override({ jsonSchema }) {
      delete jsonSchema.default;
      if (!jsonSchema.properties) return;
      jsonSchema.required = Object.keys(jsonSchema.properties);
      jsonSchema.additionalProperties = false;
    },
  });
  delete responseSchema.$schema;
  return responseSchema;
}
