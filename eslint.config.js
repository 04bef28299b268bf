import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/testing/**', 'e2e/**', 'bench/**'];

/** Imports never point back up: `files` may not import anything that matches `regex`. */
function layer(files, regex, message) {
  return restrict(files, [{ regex, message, allowTypeImports: true }]);
}

/** Lowest first. A subject may use those before it; what goes the other way is an event or a workflow. */
const SUBJECTS = [
  'accounts',
  'staff',
  'projects',
  'buyers',
  'leads',
  'queue',
  'billing',
  'training',
  'leaderboard',
];

/** What each backend folder may not import, besides the inside of a subject. */
const BACKEND_LAYERS = {
  'routes,middleware': [
    '/(models|gateways|jobs|subscribers|demo)(/|$)|^kysely',
    'A route calls workflows and services',
  ],
  'workflows,subscribers,jobs,realtime': [
    '/(routes|middleware|models|demo)(/|$)|^(express|kysely)$',
    'No HTTP and no SQL here',
  ],
  commands: ['/models(/|$)', 'A command calls services'],
  demo: ['/(routes|middleware)/(?!handlers)', 'The demo calls services'],
  'database,config,uploads': [
    '/(routes|middleware|workflows|subscribers|services|models|jobs|realtime|demo)(/|$)',
    'Plumbing knows no subject',
  ],
  gateways: [
    '/(routes|middleware|workflows|subscribers|services|models|jobs|realtime|demo)(/|$)',
    'A gateway talks to one outside server',
  ],
};

const ONE_WAY_IN = {
  regex: `/(services|models)/(${SUBJECTS.join('|')})/`,
  message: "Use the subject's index.ts",
};

function restrict(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function subjectRules(subject, rank) {
  const others = SUBJECTS.filter((other) => other !== subject).join('|');
  const higher = SUBJECTS.slice(rank + 1).join('|') || '$^';
  const shared = [
    { regex: `(^\\.\\.|/services|/models)/(${others})/`, message: ONE_WAY_IN.message },
    { regex: `(^\\.\\.|/services|/models)/(${higher})$`, message: 'A subject uses only lower ones' },
  ];
  const above = 'routes|middleware|workflows|subscribers|jobs|realtime|demo';
  return [
    restrict(
      [`backend/src/services/${subject}/**`],
      [
        ...shared,
        {
          regex: `/(${above})(/|$)|/models/(${others})$|^(express|kysely)$`,
          message: 'A service holds rules: no HTTP, no SQL',
        },
      ],
    ),
    restrict(
      [`backend/src/models/${subject}/**`],
      [...shared, { regex: `/(${above}|services|gateways)(/|$)`, message: 'A model holds SQL only' }],
    ),
  ];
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
  restrict(
    ['backend/src/*.ts'],
    [ONE_WAY_IN, { regex: '^\\./demo/', message: 'Only the demo command loads the demo' }],
  ),
  Object.entries(BACKEND_LAYERS).map(([folders, [regex, message]]) =>
    restrict(
      folders.split(',').map((folder) => `backend/src/${folder}/**`),
      [
        { ...ONE_WAY_IN, allowTypeImports: folders.includes('database') },
        { regex, message, allowTypeImports: true },
      ],
    ),
  ),
  SUBJECTS.flatMap(subjectRules),
  restrict(
    ['frontend/src/navigation/params.ts'],
    [{ regex: '^\\.', message: 'Every screen imports this, so an import here makes a circle' }],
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
