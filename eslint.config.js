const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const jsdocPlugin = require('eslint-plugin-jsdoc');

const nativeOnlyPackages = [
  '@bugsnag/react-native',
  '@mhpdev/react-native-speech',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  'react-native-background-fetch',
  'react-native-ble-plx',
  'react-native-encrypted-storage',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-permissions',
  'react-native-share',
];

// A directory of src/ may import from its own layer and from the layers below it.
const layers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['api', 'store'],
  ['content'],
  ['theme', 'utils'],
];
const toPaths = names => names.map(name => `./src/${name}`);
const layerZones = layers.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(layers.slice(0, index + 1).flat()),
  message: 'Imports must follow the layer order in eslint.config.js.',
}));

module.exports = [
  {
    ignores: [
      '**/*.d.ts',
      'android/',
      'coverage/',
      'dist/',
      'ios/',
      'playwright-report/',
      'server/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  jsdocPlugin.configs['flat/recommended-error'],
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': {
        typescript: {
          conditionNames: ['react-native', 'import', 'require', 'default'],
          mainFields: ['module', 'main'],
          extensions: [
            '.js',
            '.native.js',
            '.ios.js',
            '.android.js',
            '.ts',
            '.tsx',
            '.json',
          ],
        },
      },
      // These packages ship Flow sources, which the import plugin cannot parse.
      'import/ignore': [
        'node_modules/(react-native|react-native-ble-plx|@react-native-community/datetimepicker)/',
      ],
      jsdoc: { mode: 'typescript' },
    },
    rules: {
      'import/default': 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-extraneous-dependencies': 'error',
      'import/no-unresolved': 'error',
      // A doc comment states what the name and the signature do not, so no tag is mandatory.
      'jsdoc/check-param-names': [
        'error',
        { checkDestructured: false, disableMissingParamChecks: true },
      ],
      'jsdoc/require-jsdoc': 'off',
      'jsdoc/require-param': 'off',
      'jsdoc/require-param-description': 'off',
      'jsdoc/require-property-description': 'off',
      'jsdoc/require-returns': 'off',
      'jsdoc/require-returns-description': 'off',
      'jsdoc/tag-lines': 'off',
      'no-undef': 'error',
      'react/jsx-no-undef': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: './src',
              from: ['./dev', './test'],
              message: 'Release code must not import dev/ or test/.',
            },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'localStorage',
        'window',
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...nativeOnlyPackages,
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Use ConfirmDialog or showToast.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', '**/*.test.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Colour literals belong in src/theme.',
        },
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='AppText']) > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native renders a string only inside AppText.',
        },
      ],
    },
  },
  {
    files: ['dev/**', 'test/**'],
    languageOptions: {
      globals: {
        document: 'readonly',
        FontFace: 'readonly',
        localStorage: 'readonly',
        window: 'readonly',
      },
    },
  },
  {
    files: ['**/*.mjs', '*.config.js', 'test/**', '**/*.test.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        Buffer: 'readonly',
        structuredClone: 'readonly',
      },
    },
  },
  {
    files: ['test/**'],
    languageOptions: {
      globals: {
        afterAll: 'readonly',
        afterEach: 'readonly',
        beforeEach: 'readonly',
        expect: 'readonly',
        jest: 'readonly',
      },
    },
  },
  {
    // Playwright names the fixture callback `use` and has its own `test` and `expect`.
    files: ['test/e2e/**', 'test/playwright/**', 'test/screenshots/**'],
    rules: { 'jest/valid-expect': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
];
