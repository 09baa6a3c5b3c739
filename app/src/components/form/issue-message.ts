import { parseNumberInput } from '@tafaddal/domain';
import type * as z from 'zod';
import { i18n } from '@/infrastructure/i18n/i18n';

function getNumberMessage(text: string): string {
  const result = parseNumberInput(text);
  if (result.status !== 'ambiguous') return i18n.t('validation.number');
  return i18n.t('validation.ambiguousNumber', {
    grouped: String(result.groupedValue),
    decimal: String(result.decimalValue),
  });
}

function getMinimumMessage({ origin, minimum, inclusive }: z.core.$ZodIssueTooSmall): string {
  if (origin === 'string') return i18n.t('validation.minLength', { count: Number(minimum) });
  if (origin === 'array') return i18n.t('validation.minItems', { limit: String(minimum) });
  return i18n.t(inclusive ? 'validation.minValue' : 'validation.greaterThan', { limit: String(minimum) });
}

function getMaximumMessage({ origin, maximum, inclusive }: z.core.$ZodIssueTooBig): string {
  if (origin === 'string') return i18n.t('validation.maxLength', { count: Number(maximum) });
  if (origin === 'array') return i18n.t('validation.maxItems', { limit: String(maximum) });
  return i18n.t(inclusive ? 'validation.maxValue' : 'validation.lessThan', { limit: String(maximum) });
}

/** Translates an issue from a parse with `reportInput: true`. */
export function getIssueMessage(issue: z.core.$ZodIssue): string {
  const input: unknown = issue.input ?? '';
  if (typeof input === 'string' && input.trim() === '') return i18n.t('validation.required');

  switch (issue.code) {
    case 'too_small':
      return getMinimumMessage(issue);
    case 'too_big':
      return getMaximumMessage(issue);
    case 'invalid_format':
      return i18n.t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    case 'invalid_type':
      if (issue.expected === 'int') return i18n.t('validation.integer');
      return issue.expected === 'number' ? getNumberMessage(String(input)) : i18n.t('validation.invalid');
    default:
      return i18n.t('validation.invalid');
  }
}
