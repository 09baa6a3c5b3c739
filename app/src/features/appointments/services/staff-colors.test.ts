import { expect, it } from 'vitest';
import { assignStaffColors } from './staff-colors';

it('keeps stored colours, and gives other bookable staff unused ones', () => {
  const colorNames = assignStaffColors([
    { id: 'c', bookable: true },
    { id: 'b', bookable: true, color: 'blue' },
    { id: 'a', bookable: true },
  ]);
  expect(Object.fromEntries(colorNames)).toEqual({ a: 'pink', b: 'blue', c: 'green' });
});
