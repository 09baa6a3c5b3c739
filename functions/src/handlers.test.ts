import { OPERATIONS } from '@tafaddal/domain/schemas';
import { expect, it } from 'vitest';
import { HANDLERS } from './handlers';

it('has exactly one handler for each operation in the table', () => {
  expect(HANDLERS.operations.map(({ name }) => name).sort()).toEqual(Object.keys(OPERATIONS).sort());
});
