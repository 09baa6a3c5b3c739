import type { DeliveryFailureCode } from '@tafaddal/domain';

type CodeTable = [DeliveryFailureCode, number[]][];

// Messenger and Instagram reuse the codes 10, 100 and 200 for unrelated errors, so the subcode decides first.
const SUBCODES: CodeTable = [
  ['window_closed', [2018278, 2534022]],
  ['customer_unreachable', [1545041, 2018001, 2018108, 2534014]],
  ['account_restricted', [1893063, 2534029]],
];

const CODES: CodeTable = [
  ['provider_unavailable', [2, 4, 17, 32, 613, 80007, 130429, 131000, 131016, 131056, 131057]],
  ['token_expired', [0, 3, 10, 190, 131005]],
  ['window_closed', [131047]],
  ['customer_unreachable', [551, 130472, 131026, 131049, 131050]],
  ['account_restricted', [368, 131031, 131042, 131048]],
];

function findFailureCode(table: CodeTable, code: number | undefined): DeliveryFailureCode | undefined {
  return table.find(([, codes]) => code !== undefined && codes.includes(code))?.[0];
}

export function classifyGraphError(code: number, subcode?: number): DeliveryFailureCode {
  const isPermissionError = code >= 200 && code <= 299;
  return (
    findFailureCode(SUBCODES, subcode) ??
    findFailureCode(CODES, code) ??
    (isPermissionError ? 'token_expired' : 'rejected')
  );
}
