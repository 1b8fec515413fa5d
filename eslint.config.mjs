import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const MISSING_ON_DEVICE = 'It exists in the browser preview or in Jest, but not on a device.';

const GLOBALS_MISSING_ON_DEVICE = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const PROPERTIES_MISSING_ON_DEVICE = [
  ['Intl', 'ListFormat'],
  ['Intl', 'PluralRules'],
  ['Intl', 'RelativeTimeFormat'],
  ['StyleSheet', 'absoluteFillObject'],
];

export default defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/coverage/',
    '**/dist/',
    '**/playwright-report/',
    '**/test-results/',
    'apps/api/',
    'apps/mobile/android/',
    'apps/mobile/ios/',
    'apps/mobile/src/api/generated/',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      // These rules parse every imported package. TypeScript reports the same errors faster.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['apps/mobile/index.tsx', 'apps/mobile/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/__tests__/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_ON_DEVICE.map((name) => ({ name, message: MISSING_ON_DEVICE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_ON_DEVICE.map(([object, property]) => ({
          object,
          property,
          message: MISSING_ON_DEVICE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['InteractionManager'], message: MISSING_ON_DEVICE },
            { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmDialog.' },
          ],
          patterns: [
            { regex: '^\\.[./]*/(dev|test)(/|$)', message: 'Production code must not import dev/ or test/.' },
            { regex: '^(node:|react-dom|react-native-web)', message: MISSING_ON_DEVICE },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Pass a stand-in service from dev/index.tsx instead of branching on the web platform.',
        },
      ],
    },
  },
]);
