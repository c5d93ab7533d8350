import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const APP_FILES = ['{mobile,dev/mobile,dev/fakes/mobile}/**/*.{ts,tsx}'];
const SOURCE_FILES = ['{domain,server,mobile,dev,bench}/**/*.{ts,tsx}'];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  { object: 'Temporal' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Not available in Hermes on every platform.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'screenshots', 'test-results']),
  {
    files: APP_FILES,
    extends: [expoConfig],
    // tsc and dependency-cruiser check imports; these rules repeat that work by parsing node_modules.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  typescriptEslint.configs.strict,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/jest$', '/mock', '\\.(png|ttf)$'] }],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: ['**/*.test.ts'],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.node.json', './tsconfig.app.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{domain,mobile}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Entry points choose implementations.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'The root import adds 2 MB: import lucide-react-native/icons/NAME.',
          allowTypeImports: true,
        },
      ],
    },
  },
);
