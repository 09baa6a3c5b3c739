import { afterAll, expect, it } from 'vitest';
import { listServerCollections } from '../support/source-matches';
import { PATH_MATRIX } from './path-matrix';
import { RULES_CASES } from './rules-cases';
import { RULES, startRulesEnvironment } from './rules-environment';

const environment = await startRulesEnvironment();
afterAll(() => environment.stop());

it('has a row in PATH_MATRIX for every collection of the server and of the rules', () => {
  const serverNames = listServerCollections();
  const rulesNames = [...RULES.matchAll(/match \S*?(\w*)\/\{[\w=*]+\} \{/g)].map((match) => match[1]);
  const matrixNames = PATH_MATRIX.map(({ path }) => path.split('/').at(-2));
  expect(new Set(matrixNames)).toEqual(new Set([...serverNames, ...rulesNames]));
});

it.each(RULES_CASES.map((rulesCase) => [rulesCase.name, rulesCase]))('%s', async (_name, rulesCase) => {
  expect(await environment.findMismatches(rulesCase)).toEqual([]);
});
