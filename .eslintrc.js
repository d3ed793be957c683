// For each directory of src/, the directories whose index.ts it may import.
const ALLOWED_IMPORTS = {
  screening: [],
  types: ['screening'],
  constants: ['screening', 'types'],
  themes: ['screening', 'types'],
  i18n: ['screening'],
  components: ['themes', 'i18n', 'types', 'constants'],
  services: ['screening', 'types', 'constants'],
  phone: ['services', 'components', 'themes', 'types', 'constants'],
  redux: ['services', 'screening', 'types', 'constants'],
  hooks: ['redux', 'services', 'screening', 'types', 'constants'],
  screens: ['hooks', 'components', 'themes', 'i18n', 'types', 'constants'],
  navigation: ['screens', 'hooks', 'components', 'themes', 'types'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [
    `./${layer}`,
    ...allowed.map(directory => `./${directory}/index.ts`),
  ],
  message: 'See the import rule in docs/architecture.md.',
}));

const releaseZone = {
  target: ['./src', './App.tsx', './index.js'],
  from: ['./dev', './test'],
  message: 'Release code must not import dev/ or test/.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build', 'coverage', 'test-results', 'vendor', 'ios/Pods'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-duplicates': ['error', { 'prefer-inline': true }],
    'import/no-restricted-paths': [
      'error',
      { zones: [...layerZones, releaseZone] },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', '__DEV__', 'fetch'],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/phone/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...[
            'MemberExpression[object.name="Date"][property.name="now"]',
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'CallExpression[callee.name="moment"][arguments.length=0]',
          ].map(selector => ({
            selector,
            message: 'Read the time from the Clock port.',
          })),
        ],
      },
    },
    {
      files: ['src/screening/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react*', '@react*', '@reduxjs/*', 'redux*'] },
        ],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true, es2022: true } },
    { files: ['dev/**', 'test/e2e/**'], env: { browser: true, node: true } },
  ],
};
