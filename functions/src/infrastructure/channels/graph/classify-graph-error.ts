import type { DeliveryFailureCode } from '@tafaddal/domain';

type CodeTable = [DeliveryFailureCode, number[]][];

// Messenger and Instagram reuse the codes 10, 100 and 200 for unrelated errors, so the subcode decides first.
const SUBCODES: CodeTable = [
  ['window_closed', [2018065, 2018276, 2018278, 2534022]],
  ['customer_unreachable', [1545041, 2018001, 2018108, 2534014]],
  ['account_restricted', [1893063, 2534029]],
  ['app_not_reviewed', [2018028]],
  ['thread_owned_by_other_app', [2018300]],
];

const CODES: CodeTable = [
  // Meta's "unknown error". With subcode 1357046 it documents that the message was sent.
  ['outcome_unknown', [1, 131000]],
  ['provider_unavailable', [2, 131016, 131057]],
  ['rate_limited', [4, 17, 32, 613, 80007, 130429, 131056]],
  ['token_expired', [0, 3, 190, 131005]],
  ['window_closed', [131047]],
  ['customer_unreachable', [551, 130472, 131026, 131049, 131050]],
  ['account_restricted', [368, 131031, 131042, 131048]],
  ['number_not_registered', [133010]],
];

function findFailureCode(table: CodeTable, code: number | undefined): DeliveryFailureCode | undefined {
  return table.find(([, codes]) => code !== undefined && codes.includes(code))?.[0];
}

interface GraphErrorCode {
  code: number;
  error_subcode?: number;
}

function classifyErrorCode({ code, error_subcode: subcode }: GraphErrorCode): DeliveryFailureCode | undefined {
  // With a subcode, a permission error concerns one message or customer rather than the token.
  const isPermissionMissing = !subcode && (code === 10 || (code >= 200 && code <= 299));
  return isPermissionMissing ? 'token_expired' : (findFailureCode(SUBCODES, subcode) ?? findFailureCode(CODES, code));
}

/** `outcome_unknown` means that Meta may have executed the request. */
export function classifyGraphError(status: number, error: GraphErrorCode | undefined): DeliveryFailureCode {
  const failureCode = error && classifyErrorCode(error);
  if (failureCode && failureCode !== 'provider_unavailable') return failureCode;
  if (status === 429) return 'rate_limited';
  // Of the server errors, only 503 states that the request was not handled.
  if (status >= 500) return status === 503 ? 'provider_unavailable' : 'outcome_unknown';
  return failureCode ?? 'rejected';
}

/** The `code` of a `failed` receipt, which leaves no doubt about the outcome. */
export function classifyReceiptError(code: number): DeliveryFailureCode {
  const failureCode = classifyErrorCode({ code });
  return failureCode && failureCode !== 'outcome_unknown' ? failureCode : 'rejected';
}
