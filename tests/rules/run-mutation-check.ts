import { runMain } from '../../scripts/run-main';
import setUpEmulators from '../support/global-setup';
import { RULES_CASES } from './rules-cases';
import { RULES, startRulesEnvironment, type RulesCase } from './rules-environment';
import { createMutants, type Mutant } from './rules-mutants';

async function findFirstFailure(rules: string, cases: RulesCase[]) {
  const environment = await startRulesEnvironment(rules);
  try {
    for (const rulesCase of cases) {
      const [mismatch] = await environment.findMismatches(rulesCase);
      if (mismatch) return `${rulesCase.name}: ${mismatch}`;
    }
    return null;
  } finally {
    await environment.stop();
  }
}

/** Cases on the mutated collection come first, then reads, because they are the likeliest to fail. */
function sortCases({ collectionName }: Mutant) {
  const getRank = ({ name }: RulesCase) => (name.includes(collectionName) ? 0 : 2) + (/^(get|list)/.test(name) ? 0 : 1);
  return RULES_CASES.toSorted((first, second) => getRank(first) - getRank(second));
}

async function checkMutants() {
  const baselineFailure = await findFirstFailure(RULES, RULES_CASES);
  if (baselineFailure) throw new Error(`The unmodified rules fail ${baselineFailure}`);

  const mutants = createMutants(RULES);
  let survivorCount = 0;
  for (const mutant of mutants) {
    const failure = await findFirstFailure(mutant.rules, sortCases(mutant));
    if (!failure) survivorCount += 1;
    console.log(
      `firestore.rules:${mutant.lineNumber} ${mutant.condition}\n  ${failure ? `killed by ${failure}` : 'SURVIVED'}`,
    );
  }
  if (survivorCount > 0) throw new Error(`${survivorCount} of ${mutants.length} mutants survived`);
  console.log(`All ${mutants.length} mutants were killed`);
}

runMain(async () => {
  const stopEmulators = await setUpEmulators();
  await checkMutants().finally(stopEmulators);
});
