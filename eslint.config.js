const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { LAYER_ZONES } = require('./eslint.layers');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const DEV_IMPORT = { group: ['@tafaddal/dev', '@tafaddal/dev/*'], message: 'Production source cannot import dev.' };
const DEEP_RELATIVE_IMPORT = {
  regex: '^\\.\\./\\.\\./',
  message: 'Use the alias: @/ in the app, @server/ in functions.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT, DEEP_RELATIVE_IMPORT, ...patterns] }] };
}

const APP_IMPORT = { group: ['@tafaddal/app', '@tafaddal/app/*'], message: 'Only dev can import app.' };
const FUNCTIONS_IMPORT = {
  group: ['@tafaddal/functions', '@tafaddal/functions/*', 'firebase-admin', 'firebase-admin/*'],
  message: 'Server modules cannot be imported here.',
};
const BARREL_IMPORT = {
  regex: '^(date-fns|date-fns/locale)$',
  message: 'Import the defining module, such as date-fns/format, to keep the bundle small.',
};

const WORKSPACE_ZONES = [
  { target: './domain', from: ['./app', './functions', './webchat', './dev', './tests'] },
  { target: './webchat', from: ['./app', './functions', './dev', './tests'] },
  { target: './app', from: ['./functions', './webchat', './dev'] },
  { target: './functions', from: ['./app', './dev'] },
  { target: ['./bench', './dev', './scripts'], from: './tests', message: 'Shared test tooling is in dev/harness.' },
  { target: './tests', from: './bench', message: 'Shared test tooling is in dev/harness.' },
];

function restrictPaths(zones) {
  return { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] };
}

const CHANNEL_KIND = '/^(whatsapp|instagram|messenger|webchat)$/';
const CHANNEL_KIND_TEST = {
  selector: [
    `BinaryExpression > Literal[value=${CHANNEL_KIND}]`,
    `SwitchCase > Literal[value=${CHANNEL_KIND}]`,
    `MemberExpression[property.name="includes"] > ArrayExpression > Literal[value=${CHANNEL_KIND}]`,
  ].join(', '),
  message: "Read CHANNEL_CAPABILITIES, or another table by kind, instead of testing a channel's kind.",
};

function restrictSyntax(...restrictions) {
  return { 'no-restricted-syntax': ['error', CHANNEL_KIND_TEST, ...restrictions] };
}

module.exports = defineConfig([
  globalIgnores(['build', '**/.expo', 'app/ios', 'app/android', 'test-results']),
  // Expo's TypeScript configuration omits .mts.
  expoConfig.map((config) =>
    config.files?.includes('**/*.ts') ? { ...config, files: [...config.files, '**/*.mts'] } : config,
  ),
  {
    settings: { react: { version: '19.2' }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: ['error', 'multi-line'],
      'no-console': 'error',
      // tsc reports these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      ...restrictPaths(WORKSPACE_ZONES),
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictPaths([...WORKSPACE_ZONES, ...LAYER_ZONES]),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['dev/**', 'scripts/**', 'bench/**', 'tests/**'],
    rules: {
      'no-console': 'off',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(\\.\\./)+(app|domain|functions|webchat)/src/', message: 'Import it from @tafaddal/.' },
          ],
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructured first parameter.
  { files: ['tests/e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { ignores: ['app/**'], rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' } },
  {
    files: ['domain/**'],
    rules: restrictImports(APP_IMPORT, FUNCTIONS_IMPORT, {
      group: ['firebase*', 'react*', 'expo*', 'node:*'],
      message: 'domain is pure TypeScript that runs in the app and on the server.',
    }),
  },
  {
    files: ['webchat/**'],
    rules: restrictImports(APP_IMPORT, FUNCTIONS_IMPORT, {
      group: ['@tafaddal/domain/schemas', 'zod', 'firebase*', 'react*', 'expo*', 'node:*'],
      message: "The web chat runs in a visitor's browser, and loads no framework or schema.",
    }),
  },
  { files: ['*/src/**'], rules: restrictSyntax() },
  { files: ['functions/**'], rules: restrictImports(APP_IMPORT) },
  {
    // An unawaited write, such as an audit event, misses its transaction's commit.
    files: ['functions/src/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['functions/**'],
    ignores: [
      'functions/src/create-dependencies.ts',
      'functions/src/infrastructure/ai/{ai-gateway,ai-client,ai-client*.test}.ts',
    ],
    rules: restrictImports(APP_IMPORT, {
      group: ['openai', 'openai/*', '**/ai-client'],
      message: 'Only AiGateway may hold the AiClient, because it checks consent.',
    }),
  },
  {
    files: ['functions/src/**'],
    ignores: ['functions/src/infrastructure/firestore/references.ts'],
    rules: restrictSyntax({
      selector: 'CallExpression[callee.property.name=/^collection(Group)?$/]',
      message: 'Declare the collection with defineCollection, so that the access matrix requires its row.',
    }),
  },
  {
    files: ['app/**'],
    rules: restrictImports(FUNCTIONS_IMPORT, BARREL_IMPORT, {
      regex: '^react-native$',
      importNames: ['Modal'],
      message: 'Use Sheet, Dialog, MenuPanel or TransparentModal. A second native Modal can freeze iOS.',
    }),
  },
  { files: ['app/src/components/ui/layer-stack*.tsx'], rules: restrictImports(FUNCTIONS_IMPORT, BARREL_IMPORT) },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/infrastructure/firestore/sdk/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^firebase/firestore$|/sdk/',
              allowTypeImports: true,
              message: 'Use infrastructure/firestore/query-builder. This import puts the SDK in the first load.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/theme/**'],
    rules: restrictSyntax(
      {
        selector: 'CallExpression[callee.object.name="StyleSheet"][callee.property.name="create"]',
        message: 'Declare styles in a .styles.ts file with the theme-taking factory from src/theme.',
      },
      { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use a colour token from the theme.' },
    ),
  },
]);
