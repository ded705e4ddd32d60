import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** The layers of the app, each with the other layers that it may import. */
const ALLOWED_IMPORTS_BY_LAYER = {
  app: ['shell', 'features', 'components'],
  shell: ['components', 'data', 'ui', 'adapters', 'format'],
  features: ['components', 'data', 'ui', 'adapters', 'format'],
  components: ['data', 'ui', 'adapters', 'format'],
  data: ['adapters', 'database', 'format'],
  ui: ['adapters', 'format'],
  native: ['adapters', 'api', 'ui', 'format'],
  api: ['adapters'],
  database: ['adapters'],
  adapters: [],
  format: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
  target: `${APP}/${layer}`,
  from: APP,
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `The ${layer} layer may import only: ${allowedLayers.join(', ') || 'core'}.`,
}));

const featureZones = readdirSync(new URL(`${APP}/features`, import.meta.url)).map((feature) => ({
  target: `${APP}/features/${feature}`,
  from: `${APP}/features`,
  except: [`./${feature}`],
  message: 'Features do not import each other; navigate by route, or move the shared code to data or ui.',
}));

const workspaceZones = [
  { target: ['apps', 'packages'], from: ['dev', 'test', 'bench'] },
  { target: 'packages', from: 'apps' },
  { target: 'apps/mobile', from: 'apps/server' },
  { target: 'apps/server', from: 'apps/mobile' },
];

const APIS_MISSING_ON_HERMES = [
  { property: 'toSorted', message: 'Hermes lacks toSorted; use [...items].sort().' },
  { property: 'formatToParts', message: 'formatToParts crashes or returns wrong parts on iOS Hermes.' },
  ...['RelativeTimeFormat', 'Segmenter', 'PluralRules', 'ListFormat', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
    message: `Hermes lacks Intl.${property}.`,
  })),
  ...['toRelative', 'toRelativeCalendar', 'toHuman'].map((property) => ({
    property,
    message: `Luxon's ${property} needs an Intl API that Hermes lacks.`,
  })),
];

function requireProp(elementPattern, propPattern, message) {
  const hasProp = `:has(> JSXAttribute[name.name=/^(${propPattern})$/])`;
  const hasSpread = ':has(> JSXSpreadAttribute)';
  return { selector: `JSXOpeningElement[name.name=/^(${elementPattern})$/]:not(${hasProp}, ${hasSpread})`, message };
}

const ACCESSIBILITY_RULES = [
  requireProp('Pressable|Touchable', 'role|aria-hidden', 'A pressable element needs a role.'),
  requireProp('TextInput|Switch|ActivityIndicator', 'aria-label|aria-hidden', 'This control needs an aria-label.'),
  requireProp('Image', 'alt', 'An image needs an alt text; use alt="" for decoration.'),
  {
    selector: 'JSXAttribute[name.name=/^accessibility(Role|Label|State)$/]',
    message: 'Use role and the aria-* props.',
  },
  { selector: 'JSXAttribute[name.name="allowFontScaling"]', message: "Text must follow the user's text size." },
];

export default defineConfig(
  globalIgnores(['**/.expo', '**/dist', 'screenshots', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps,packages,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...workspaceZones, ...layerZones, ...featureZones] },
      ],
    },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`, 'packages/core/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-properties': ['error', ...APIS_MISSING_ON_HERMES],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/NAME; the index adds 2.6 MB of bytecode.',
        },
        { name: '@shopify/flash-list', message: 'Use VirtualList; a bare FlashList can crash when its data shrinks.' },
      ],
    },
  },
  {
    files: ['{apps/mobile,dev/preview}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'no-restricted-syntax': ['error', ...ACCESSIBILITY_RULES] },
  },
);
