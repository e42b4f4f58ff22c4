import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/{app,browser}/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(@engawa/dev|(\\.\\./)+(dev|test|e2e|bench))(/|$)',
  message: 'Shipped code must not import dev/, test/, e2e/ or bench/.',
};
const FIREBASE_IMPORTS = {
  regex: '^@?firebase(/|$)',
  allowTypeImports: true,
  message: 'Only mobile/src/data imports firebase.',
};
const SERVER_IMPORTS = {
  regex: '^(node:|firebase-admin|firebase-functions|@engawa/functions)',
  message: 'The app must not import server code.',
};
const APP_IMPORTS = {
  regex: '^(react|expo|@engawa/mobile)',
  message: 'Server and core code must not import app code.',
};
const SCREEN_IMPORTS = { regex: '/screens/', message: 'Only navigation and other screens import screens.' };
const DATA_IMPORTS = { regex: '/data/', message: 'The design system receives data through props.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.local/', '*/android/', '*/ios/']),
  expoConfig,
  {
    // The type checker reports these, and resolving every import again doubles the lint time.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((ruleName) => [`import/${ruleName}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|woff2)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    // Tests carry no type annotations, so rules that depend on them do not apply.
    files: TEST_FILES,
    rules: Object.fromEntries(
      [
        'explicit-function-return-type',
        'no-non-null-assertion',
        'no-require-imports',
        'no-unsafe-argument',
        'no-unsafe-assignment',
        'no-unsafe-call',
        'no-unsafe-member-access',
        'no-unsafe-return',
        'unbound-method',
      ].map((ruleName) => [`@typescript-eslint/${ruleName}`, 'off']),
    ),
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports(['core/**/*.ts'], [APP_IMPORTS, SERVER_IMPORTS, FIREBASE_IMPORTS]),
  restrictImports(['functions/src/**/*.ts'], [APP_IMPORTS]),
  restrictImports(['mobile/src/**/*.{ts,tsx}'], [SERVER_IMPORTS, FIREBASE_IMPORTS]),
  restrictImports(
    ['mobile/src/{hooks,i18n,services,stores,theme}/**/*.{ts,tsx}'],
    [SERVER_IMPORTS, FIREBASE_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictImports(
    ['mobile/src/components/**/*.{ts,tsx}'],
    [SERVER_IMPORTS, FIREBASE_IMPORTS, SCREEN_IMPORTS, DATA_IMPORTS],
  ),
  restrictImports(['mobile/src/data/**/*.{ts,tsx}'], [SERVER_IMPORTS, SCREEN_IMPORTS]),
);
