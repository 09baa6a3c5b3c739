import { applyProjectWording } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { resources } from './resources';

it('has no word for customer in a clinic’s texts', () => {
  const listTexts = (tree): string[] => (typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(listTexts));
  const texts = listTexts(applyProjectWording(resources, 'clinic')).map((text) =>
    text.replace(/\{\{.*?\}\}|\p{M}/gu, ''),
  );
  expect(texts.filter((text) => /customer|عميل|عملا[ءؤئ]|زبون|زبائن/i.test(text))).toEqual([]);
});

it.each(['ar', 'en'] as const)('words an invitation in %s independently of the open project’s type', (locale) => {
  const { roles, permissions, invitations } = resources[locale].team;
  const texts = { roles, permissions, invitations };
  expect(applyProjectWording(texts, 'clinic')).toEqual(texts);
});
