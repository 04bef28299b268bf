import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/testing/**', 'e2e/**', 'bench/**'];

/** Imports never point back up: `files` may not import anything that matches `regex`. */
function layer(files, regex, message) {
  const patterns = [{ regex, message, allowTypeImports: true }];
  return {
    files,
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['dist', '.cache', '**/.expo', 'test-results', 'data', 'demo-data'] },
  typescript.configs.strict,
  {
    files: ['frontend/**', 'console/**', 'domain/src/client/**'],
    plugins: Object.fromEntries(
      expo
        .flatMap(({ plugins = {} }) => Object.entries(plugins))
        .filter(([name]) => ['expo', 'react', 'react-hooks'].includes(name)),
    ),
    settings: { react: { version: '19.2' } },
    rules: {
      'expo/no-dynamic-env-var': 'error',
      'expo/no-env-var-destructuring': 'error',
      'react/jsx-key': 'error',
      'react/no-danger': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['backend/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    // Metro finds assets, and Jest's mock factories find modules, through `require`.
    files: ['frontend/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['frontend/src/**', 'console/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from the palette',
        },
      ],
    },
  },
  layer(['domain/**'], '^@rel/|/(backend|frontend|console)/', 'domain imports no other workspace'),
  layer(
    ['backend/src/*.ts', 'backend/src/commands/serve.ts'],
    '^\\.+/demo/',
    'Only the demo command loads the demo',
  ),
  layer(
    ['backend/src/{routes,middleware}/**'],
    '/(models|gateways|jobs|demo)/|^kysely',
    'A route calls services',
  ),
  layer(
    ['backend/src/{services,jobs,realtime}/**'],
    '/(routes|middleware|demo)/|^(express|kysely)$',
    'A service holds rules: no HTTP, no SQL',
  ),
  layer(
    ['backend/src/models/**'],
    '/(routes|middleware|services|jobs|gateways|realtime|demo)/',
    'A model holds SQL only',
  ),
  layer(
    ['backend/src/gateways/**'],
    '/(routes|middleware|services|jobs|models|realtime|demo)/',
    'A gateway talks to one outside server',
  ),
  layer(['frontend/src/screens/**'], '/services/api$', 'A screen calls hooks; a hook calls the API'),
  layer(
    ['frontend/src/components/**'],
    '/screens/|/services/api$',
    'A component knows no screen, and calls hooks',
  ),
  layer(
    ['frontend/src/{hooks,services,stores,styles,utils}/**'],
    '/(screens|components)/',
    'Imports never point back up',
  ),
);
