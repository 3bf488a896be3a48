/** Layers of src/, outermost first. A layer imports only the layers after it. */
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'stores',
  'storage',
  'domain',
  'ports',
];

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.6 MB.',
};

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Release code must not import dev/, test/ or bench/.',
};

const HARDWARE_CODE = {
  group: [
    '**/native/*',
    'candela-hardware',
    '@react-native-async-storage/async-storage',
    '@sayem314/react-native-keep-awake',
    'react-native-audio-record',
    'react-native-device-info',
    'react-native-geolocation-service',
    'react-native-haptic-feedback',
    'react-native-permissions',
    'react-native-sound',
  ],
  message: 'Access hardware through a port; only src/native imports it.',
};

const UI_LIBRARIES = {
  group: ['react', 'react-native', 'zustand'],
  message: 'src/domain and src/ports must not depend on React or zustand.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {paths: [ICON_BARREL], patterns},
    ],
  };
}

function restrictLayers(importer, layers) {
  return layers.map(layer => ({
    group: [`**/${layer}/**`],
    message: `src/${importer} must not import src/${layer}.`,
  }));
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['build/', 'coverage/', 'test-results/'],
  rules: {
    ...restrictImports(),
    'no-empty': 'error',
    'react/react-in-jsx-scope': 'off',
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['test/**', 'bench/**'], env: {jest: true, node: true}},
    {
      files: ['App.tsx', 'src/**'],
      rules: restrictImports(DEVELOPMENT_CODE, HARDWARE_CODE),
    },
    ...LAYERS.map((layer, layerIndex) => ({
      files: [`src/${layer}/**`],
      rules: restrictImports(
        DEVELOPMENT_CODE,
        HARDWARE_CODE,
        ...restrictLayers(layer, LAYERS.slice(0, layerIndex)),
        ...(['domain', 'ports'].includes(layer) ? [UI_LIBRARIES] : []),
      ),
    })),
    {
      files: ['src/native/**'],
      rules: restrictImports(
        DEVELOPMENT_CODE,
        ...restrictLayers('native', LAYERS.slice(0, LAYERS.indexOf('domain'))),
      ),
    },
    // Signal processing, PCM decoding and hashing operate on bits.
    {files: ['src/domain/**'], rules: {'no-bitwise': 'off'}},
  ],
};
