const js = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const layers = (...names) => ({
  regex: `^(@/|(\\.\\./)+(src/)?)(${[...names, 'test', 'dev', 'bench'].join('|')})(/|$)`,
  message: 'Imports run one way: app, screens, store, engine. See docs/architecture.md.'
});

const hostPackages = {
  regex: '^(?!\\.|@/|crypto-es|@exodus/bytes|escape-html|@pacote/xxhash|saxen|papaparse|ignore)',
  message: 'This code runs on every host, so it imports no React, Redux, Expo or Node.'
};

const forbid = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] }
});

const views = ['app', 'screens', 'components', 'hooks'];

module.exports = defineConfig(
  globalIgnores(['dist', 'android', '.expo', '.cache', 'samples', 'test-results', 'coverage']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.tsx', 'src/{app,screens,components,hooks}/**'],
    extends: [
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
      reactHooks.configs.flat.recommended
    ],
    settings: { react: { version: 'detect' } }
  },
  {
    files: ['{src,cli}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' }
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' }
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['bench/browser{.mjs,/**}', 'dev/screenshots.mjs'],
    languageOptions: { globals: globals.browser }
  },
  forbid(
    ['src/{engine,types}/**'],
    hostPackages,
    layers(...views, 'store', 'platform', 'lang', 'report', 'cli')
  ),
  forbid(['src/{lang,report}/**'], hostPackages, layers(...views, 'store', 'platform', 'cli')),
  forbid(['src/store/**'], layers(...views, 'platform', 'cli')),
  forbid(['src/platform/**'], layers(...views, 'cli'), {
    ...layers('store'),
    allowTypeImports: true
  }),
  forbid(['src/{components,hooks}/**'], layers('app', 'screens', 'platform', 'cli')),
  forbid(['src/screens/**'], layers('app', 'platform', 'cli')),
  forbid(['cli/**'], layers(...views, 'store', 'platform')),
  prettier
);
