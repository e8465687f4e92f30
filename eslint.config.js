import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const SOURCE = ['{core,server,mobile}/src/**/*.{ts,tsx}'];
const APP = 'mobile/src';

/** A feature may import only those before it, so no cycle can form. One that is not listed is imported by none. */
const FEATURE_ORDER = [
  'errorLog',
  'billing',
  'mistakes',
  'moderation',
  'directions',
  'openingHours',
  'sync',
  'visitPhotos',
  'guestbook',
  'diary',
  'checkIn',
  'catalogue',
  'map',
  'gettingThere',
  'lists',
  'events',
  'localTools',
];
const featureZones = readdirSync(`${APP}/features`).map((feature) => {
  const place = FEATURE_ORDER.indexOf(feature);
  const earlier = place < 0 ? FEATURE_ORDER : FEATURE_ORDER.slice(0, place);
  return {
    target: `${APP}/features/${feature}`,
    from: `${APP}/features`,
    except: [feature, ...earlier],
    message: 'A feature may import only those before it in FEATURE_ORDER.',
  };
});

const ban = (message, ...group) => ({ group, message, allowTypeImports: true });
const bans = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const EVERYWHERE_IN_APP = [
  ban('The app and the server share only core.', '**/server/**', '@castles/server'),
  { regex: '^\\.\\./\\.\\./', message: 'Import from another folder through @/.' },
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

const SCREENS = ban('Only navigation uses screens.', '**/screens/*');
const SECTIONS = ban('Only screens and sections use sections.', '**/sections/*');
const HOOKS_AND_VIEWS = ban('Services know nothing of hooks or views.', '**/hooks/*', '**/components/**');
const DATA = ban(
  'Reach data through a hook.',
  '*.service',
  '**/services/database/*',
  '**/session/callServer',
  '@tanstack/react-query',
);
const FEATURES = ban('Shared code knows nothing of features.', '**/features/**');
const RECORDS = ban('It lies below the data layer.', '@/data/**');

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
      'import-x/no-restricted-paths': ['error', { zones: featureZones }],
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

  // Imports run one way: screens, sections, hooks, feature services, data, infrastructure, core.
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
  appBans(['features/*/{screens,sections}/**'], SCREENS, DATA),
  appBans(
    ['features/*/components/**'],
    SCREENS,
    SECTIONS,
    DATA,
    ban('Components render props.', '../hooks/*', '@/features/*/hooks/*', '@/data/**/use*'),
  ),
  appBans(['features/*/hooks/**'], SCREENS, SECTIONS),
  appBans(['features/*/services/**'], SCREENS, SECTIONS, HOOKS_AND_VIEWS),
  appBans(['components/**'], FEATURES, DATA),
  appBans(['hooks/**'], FEATURES),
  appBans(['data/**'], FEATURES, HOOKS_AND_VIEWS),
  appBans(['services/**'], FEATURES, RECORDS, HOOKS_AND_VIEWS),
);
