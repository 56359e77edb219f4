/** Each layer of `src/` and the layers that it may import besides its own. */
const layers = {
  domain: [],
  theme: ['domain'],
  services: ['domain'],
  storage: ['domain', 'services'],
  map: ['domain', 'theme', 'assets'],
  stores: ['domain', 'services', 'storage', 'map'],
  components: ['domain', 'theme', 'assets'],
  hooks: ['domain', 'services', 'stores', 'map', 'theme', 'types'],
};

const layerZones = Object.entries(layers).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map((name) => `./${name}`),
}));

const featureZones = require('fs')
  .readdirSync(`${__dirname}/src/screens`)
  .map((feature) => ({
    target: `./src/screens/${feature}`,
    from: './src/screens',
    except: [...new Set([`./${feature}`, './shared'])],
  }));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['!.*.js', '/build/', 'test-results/', 'vendor/', '/ios/'],
  settings: {
    'import/resolver': { typescript: {} },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/order': [
      'error',
      {
        'newlines-between': 'never',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...layerZones,
          ...featureZones,
          {
            target: './src/screens',
            from: ['./src/storage', './src/navigation'],
          },
          { target: './src', from: '.', except: ['./src', './node_modules'] },
          {
            target: ['./adapters', './App.tsx', './index.js'],
            from: ['./dev', './organiser', './bench', './scripts'],
          },
          {
            target: './organiser',
            from: '.',
            except: ['./organiser', './src/domain', './node_modules'],
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['__tests__/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      // `const Row = observer(function Row() {…})` is how MobX names a component.
      files: ['*.tsx'],
      rules: { '@typescript-eslint/no-shadow': 'off' },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react-*', 'mobx*'] },
        ],
      },
    },
    { files: ['.*.js', '*.config.js'], env: { node: true } },
  ],
};
