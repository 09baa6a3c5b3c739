import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';
import { createViteBrowserBundlePlugin } from './scripts/browser-bundle.mts';

const resolve = {
  alias: { '@': `${import.meta.dirname}/app/src`, '@server': `${import.meta.dirname}/functions/src` },
};

/** Without recorded durations Vitest starts the largest files first, and these small ones would then finish alone. */
class SlowFilesFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const isSlow = ({ moduleId }: TestSpecification): boolean => /-matrix|production-build/.test(moduleId);
    return (await super.sort(files)).toSorted((first, second) => Number(isSlow(second)) - Number(isSlow(first)));
  }
}

export default defineConfig({
  test: {
    sequence: { sequencer: SlowFilesFirstSequencer },
    // Integration tests mostly wait for the emulator, so the default of one worker on 2 cores leaves them idle.
    maxWorkers: 3,
    silent: 'passed-only',
    projects: [
      {
        resolve,
        test: {
          name: 'unit',
          include: ['{domain,webchat,functions,app}/src/**/*.test.ts', '{dev,scripts,tests/support}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        resolve,
        plugins: [createViteBrowserBundlePlugin()],
        test: {
          name: 'server',
          include: ['tests/{rules,integration}/**/*.test.ts'],
          globalSetup: ['tests/support/global-setup.ts'],
          // Each file has a server and a database of its own, and importing the functions again takes seconds.
          isolate: false,
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
    ],
  },
});
