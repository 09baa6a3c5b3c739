import { require as tsxRequire } from 'tsx/cjs/api';
import { defineConfig } from 'vitest/config';

// Vite warns when a config imports TypeScript from a CommonJS package.
const { createViteBrowserBundlePlugin } = tsxRequire('./scripts/browser-bundle.ts', import.meta.url);

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,functions,app}/src/**/*.test.ts', '{dev,scripts,tests/support}/**/*.test.ts'],
        },
      },
      {
        plugins: [createViteBrowserBundlePlugin()],
        test: {
          name: 'server',
          include: ['tests/{rules,integration}/**/*.test.ts'],
          globalSetup: ['tests/support/global-setup.ts'],
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
    ],
  },
});
