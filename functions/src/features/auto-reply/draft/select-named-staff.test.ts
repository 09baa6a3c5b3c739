import { expect, it } from 'vitest';
import { selectNamedStaff } from './select-named-staff';

const NAMES = ['د. عمر الخطيب', 'د.عمر حداد', 'د. عبد الله', 'د. عبدالرحمن', 'Dr. Lina'];

it.each([
  [['موعد مع الدكتور عُمر حداد بكرة'], ['د.عمر حداد']],
  [['مع د.عمر'], ['د. عمر الخطيب', 'د.عمر حداد']],
  [['عند دكتور عبدالله'], ['د. عبد الله']],
  [['مع د. عمر', 'no, with DR LINA', 'شكراً'], ['Dr. Lina']],
  [['موعد لابني عمر'], NAMES],
])('selects the staff that %j names', (texts, expected) => {
  const staff = NAMES.map((displayName) => ({ displayName }));
  expect(selectNamedStaff(staff, texts).map(({ displayName }) => displayName)).toEqual(expected);
});
