const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const BARREL_IMPORTS = [
  'victory-native',
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/poppins',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import per file: Metro does not tree-shake a barrel.',
}));

const RAW_TEXT_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  allowTypeImports: true,
  message: 'Use the primitives in @/components/ui.',
};

const UI_LAYERS = ['screens', 'navigation', 'components', 'context', 'hooks', 'stores'];
const PLATFORM_PACKAGES = ['react', 'react-native*', 'expo*', '@react-*/*'];

function restrictImports(files, { layers = [], packages = [], paths = [RAW_TEXT_IMPORTS] }) {
  const group = ['**/dev/**', '**/test/**', ...layers.map((layer) => `@/${layer}/*`), ...packages];
  const patterns = [
    { group, message: 'This import is against the dependency direction.' },
    { regex: '^\\.\\./', message: 'Import from another directory with the @/ alias.' },
  ];
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [...BARREL_IMPORTS, ...paths], patterns },
      ],
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_INTL_CONSTRUCTORS = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'DurationFormat',
  'Locale',
];

module.exports = defineConfig([
  { ignores: ['dist', 'dev/dist', 'ios', '**/.expo', 'test-results'] },
  expoConfig,
  // Playwright requires a destructuring pattern as the first parameter of a fixture.
  { rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      // The type checker reports unresolved names, and these rules parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'Iterator'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        { property: 'fromAsync', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { property: 'localeCompare', message: 'Use compareText, which reuses one collator.' },
        ...MISSING_INTL_CONSTRUCTORS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector:
            'JSXOpeningElement[name.name=/^(Switch|ActivityIndicator)$/] > JSXAttribute[name.name="aria-label"]',
          message: 'This component ignores aria-label on iOS. Use accessibilityLabel.',
        },
        {
          selector:
            'MemberExpression > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
        },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**'], {}),
  restrictImports(['src/hooks/**', 'src/stores/**'], { layers: ['screens', 'components'] }),
  restrictImports(['src/components/**'], { layers: ['screens', 'navigation', 'database'] }),
  restrictImports(['src/components/ui/**'], {
    layers: ['screens', 'navigation', 'database', 'reports'],
    paths: [],
  }),
  restrictImports(['src/database/**', 'src/services/**'], { layers: UI_LAYERS }),
  restrictImports(['src/reports/**'], {
    layers: [...UI_LAYERS, 'database', 'services'],
    packages: PLATFORM_PACKAGES,
  }),
  restrictImports(['src/domain/**'], {
    layers: [...UI_LAYERS, 'database', 'services', 'reports', 'constants'],
    packages: PLATFORM_PACKAGES,
  }),
]);
