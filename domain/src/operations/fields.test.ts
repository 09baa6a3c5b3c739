import { describe, expect, it } from 'vitest';
import { codeSchema, createLineSchema, emailSchema, idSchema, instantSchema } from './fields';

describe('idSchema', () => {
  it.each(['aB3_x-9', '_a_', 'a'.repeat(128)])('accepts %s', (id) => expect(idSchema.parse(id)).toBe(id));

  it.each(['', 'a/b', '..', '__name__', 'a b', 'a\n', 'a'.repeat(129)])('rejects %j', (id) => {
    expect(idSchema.safeParse(id).success).toBe(false);
  });
});

describe('emailSchema', () => {
  it('folds letter case, digit script, padding and bidirectional marks', () => {
    expect(emailSchema.parse('\u200F Sara٩٩@Example.COM ')).toBe('sara99@example.com');
  });

  it.each(['', 'sara', 'sara@example', 'a@example.com\nBcc: b@example.com', `${'a'.repeat(243)}@example.com`])(
    'rejects %j',
    (email) => {
      expect(emailSchema.safeParse(email).success).toBe(false);
    },
  );
});

describe('codeSchema', () => {
  it.each(['012345', '٠١٢ ٣٤٥', '\u200E012-345\n'])('reads %j', (code) =>
    expect(codeSchema.parse(code)).toBe('012345'),
  );

  it.each(['', '12345', '1234567', '12345a'])('rejects %j', (code) => {
    expect(codeSchema.safeParse(code).success).toBe(false);
  });
});

describe('instantSchema', () => {
  it('applies the offset', () => {
    expect(instantSchema.parse('2025-03-01T01:30:00+03:00')).toEqual(new Date('2025-02-28T22:30:00Z'));
  });

  it.each(['2025-03-01', '2025-03-01T10:00:00', '2025-02-30T10:00:00Z'])('rejects %s', (text) => {
    expect(instantSchema.safeParse(text).success).toBe(false);
  });
});

describe('createLineSchema', () => {
  const schema = createLineSchema(2, 9);

  it('collapses whitespace before checking the length', () => {
    expect(schema.parse('  عيادة \r\n\t نور\u200F ')).toBe('عيادة نور');
  });

  it.each([' \u200B\u200B ', 'a', 'abcdefghij'])('rejects %j', (text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

it('removes control characters from a line', () => {
  expect(createLineSchema(1, 10).parse('نو\u0000ر\u001B')).toBe('نور');
});
