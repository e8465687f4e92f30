// jest-expo otherwise replaces fetch with a stub, and these tests speak real HTTP.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Babel would write this into Expo's modules.
process.env.EXPO_OS = 'ios';

const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@formatjs',
  'nativewind',
  'standard-navigation',
  'supercluster',
  'kdbush',
  '@exodus/bytes',
  'exifreader',
  'fast-xml-builder',
  'xml-naming',
  'path-expression-matcher',
  'p-retry',
  'p-map',
  'is-network-error',
  '@iconify-icons',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // The app, React Native and its maps are compiled as for a phone. Other libraries need only their types
  // and imports rewritten, which Sucrase does many times faster.
  transform: {
    '/node_modules/(?!@?react-native/|react-native-maps/|jest-expo/).*\\.[jt]sx?$': [
      '@sucrase/jest-plugin',
      { jsxRuntime: 'automatic' },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')})/)`,
    '/react-native/Libraries/Renderer/implementations/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '\\.css$': '<rootDir>/test/support/noStyles.ts',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  // Reaching a global through Jest's sandbox is slow, and clustering does so millions of times.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array'],
  // The first test to render pays for compiling React Native.
  testTimeout: 180_000,
};
