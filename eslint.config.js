import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**'];
const TOOL_CONFIG_FILES = ['vitest.config.ts', 'backend/drizzle.config.ts'];

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|test|testing)(/|$)',
  message: 'Production source must not import development or test code.',
};
const NATIVE_MODULES = {
  regex:
    '^(expo-(?!font|status-bar|splash-screen)|@react-native-(community|firebase|async-storage)/|react-native-maps)|^\\..*/native/',
  message: 'Reach native modules through the Services object.',
};
const BARREL_MODULES = {
  regex: '^(date-fns|es-toolkit(/\\w+)?|@expo-google-fonts/nunito)$',
  message:
    'Import the subpath: Metro bundles, and Node loads, everything that a barrel module exports.',
};
const PAPER_THEMES = {
  regex: '^react-native-paper$',
  importNamePattern: '^MD[23](Light|Dark)Theme$',
  message: "Use DefaultTheme: Paper's Babel plugin bundles every component for this import.",
};
const REACT = { regex: '^react$', message: 'Services must not depend on React.' };
const NODE_MODULES = { regex: '^node:', message: 'domain/ does no I/O.' };
const OTHER_WORKSPACES = {
  regex: '^@shiftlark/(?!domain/)',
  message: 'Workspaces share code only through domain/.',
};
const APP_PATTERNS = [NATIVE_MODULES, BARREL_MODULES, PAPER_THEMES];

function buildLayerPattern(...layers) {
  return {
    regex: `^\\..*/(${layers.join('|')})/`,
    message: `Imports point one way: this layer must not import ${layers.join(', ')}.`,
  };
}

// A later entry replaces an earlier one for the same file, so each entry lists all its patterns.
function restrictImports(directory, ...patterns) {
  return {
    files: [`${directory}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, OTHER_WORKSPACES, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results']),
  js.configs.recommended,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: { 'simple-import-sort/imports': 'error' },
  },
  {
    files: ['frontend/**/*.{js,ts,tsx}', 'dev/**/*.{cjs,tsx}'],
    extends: [expoConfig],
    rules: {
      // TypeScript checks these, and much faster.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...TOOL_CONFIG_FILES],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },

  restrictImports('domain/src', NODE_MODULES, BARREL_MODULES),
  restrictImports('connector/src', BARREL_MODULES),
  restrictImports('backend/src'),
  restrictImports('backend/src/controllers', buildLayerPattern('models', 'data')),
  restrictImports('backend/src/services', buildLayerPattern('controllers', 'http')),
  restrictImports(
    'backend/src/{models,data}',
    buildLayerPattern('controllers', 'http', 'services'),
  ),
  restrictImports('frontend/src', ...APP_PATTERNS),
  restrictImports('frontend/src/screens', ...APP_PATTERNS, {
    ...buildLayerPattern('services'),
    allowTypeImports: true,
  }),
  restrictImports(
    'frontend/src/{components,contexts}',
    ...APP_PATTERNS,
    buildLayerPattern('screens'),
  ),
  restrictImports(
    'frontend/src/hooks',
    ...APP_PATTERNS,
    buildLayerPattern('screens', 'components'),
  ),
  restrictImports(
    'frontend/src/services',
    ...APP_PATTERNS,
    { ...REACT, allowTypeImports: true },
    buildLayerPattern('screens', 'components', 'contexts', 'hooks'),
  ),
  restrictImports('frontend/src/services/native', BARREL_MODULES, buildLayerPattern('screens')),

  {
    files: ['{domain,frontend}/src/**', 'backend/src/services/**'],
    ignores: ['frontend/src/services/native/**', 'frontend/src/constants/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Take the current time from the injected clock.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Define colours in constants/theme.ts.',
        },
      ],
    },
  },
);
