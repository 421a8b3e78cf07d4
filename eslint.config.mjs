import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const devImports = {
  regex: '(^|/)dev/',
  message: 'Only a dev entry point or a test imports a stand-in.',
};

const nativeImports = {
  regex: [
    'platform/native',
    '^@dr\\.pogodin/',
    '^@react-native-(async-storage|community|documents)/',
    '^expo-(crypto|image-manipulator|localization|notifications|sqlite)',
    '^react-native-(biometrics|device-info|haptic-feedback|image-picker|keychain|share|sound)',
  ].join('|'),
  message:
    'Use an interface of src/platform. Only src/platform/native imports a native library.',
};

const missingFromHermes = [
  ...[
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map(restriction => ({ ...restriction, message: 'Hermes does not have it.' }));

export default defineConfig(
  {
    ignores: [
      'android',
      'ios',
      'build',
      'server',
      '**/.expo',
      'dev/dist',
      'src/services/generated',
    ],
  },
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': 'error',
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [devImports, nativeImports] },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'location',
        'crypto',
        '__DEV__',
      ],
      'no-restricted-properties': ['error', ...missingFromHermes],
    },
  },
  {
    // `expect(fake.method)` reads a mock and never calls it.
    files: ['**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/unbound-method': 'off' },
  },
  {
    files: ['src/platform/native/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
);
