import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const SOURCE = ['{core,server,mobile}/src/**/*.{ts,tsx}'];
const APP = 'mobile/src';

const ban = (message, ...group) => ({ group, message, allowTypeImports: true });
const bans = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const EVERYWHERE_IN_APP = [
  ban('The app and the server share only core.', '**/server/**', '@castles/server'),
  {
    regex: '^lucide-react-native$',
    message: 'Import one icon: the index bundles them all.',
    allowTypeImports: true,
  },
];
const appBans = (files, ...patterns) =>
  bans(
    files.map((glob) => `${APP}/${glob}`),
    ...EVERYWHERE_IN_APP,
    ...patterns,
  );

const SCREENS = ban('Only screens and navigation use screens.', '**/screens/*');
const HOOKS_AND_VIEWS = ban('Services know nothing of hooks or views.', '**/hooks/*', '**/components/**');
const DATA = ban(
  'Reach data through a hook.',
  '*.service',
  '**/services/database/*',
  '**/services/api/callServer',
  '@tanstack/react-query',
);
const FEATURES = ban('Shared code knows nothing of features.', '**/features/**');

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.cache/',
      '.data/',
      'test-results/',
      'mobile/ios/',
      'mobile/android/',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-undef': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/*.{js,ts}', 'mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-default-export': 'error',
    },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`],
    plugins: { 'react-hooks': reactHooks, i18next },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': 'error',
    },
  },
  {
    files: [`{${APP},core/src}/**/*.{ts,tsx}`],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'invalidateQueries', message: 'It misses a read that is under way: use readAgain.' },
        { property: 'localeCompare', message: 'Very slow on Hermes: use compareCzech.' },
        ...['toSorted', 'toReversed', 'groupBy', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser: use askToConfirm.' },
      ],
    },
  },

  // Imports run one way: screens, hooks, feature services, infrastructure, core.
  bans(
    ['core/src/**'],
    ban('core does no I/O and knows no app.', 'node:*', 'react*', 'expo*', '**/mobile/**', '**/server/**'),
  ),
  bans(['server/src/**'], ban('The app and the server share only core.', '**/mobile/**')),
  bans(
    ['server/src/{features,http,db,curator}/**', 'server/src/{app,production}.ts'],
    ban('Production holds no stand-in.', '**/mobile/**', '**/local/**'),
  ),
  appBans(['**']),
  appBans(['features/*/screens/**'], DATA),
  appBans(
    ['features/*/components/**'],
    SCREENS,
    DATA,
    ban('Components render props.', '../hooks/*', '../../[a-z]*/hooks/*'),
  ),
  appBans(['features/*/hooks/**'], SCREENS),
  appBans(['features/*/services/**'], SCREENS, HOOKS_AND_VIEWS),
  appBans(['components/**'], FEATURES, DATA),
  appBans(['hooks/**'], FEATURES),
  appBans(['services/**'], FEATURES, HOOKS_AND_VIEWS),
);
