const ES_MODULE_PACKAGES = [
  'nanoid',
  'lucide-react-native',
  'flatbush',
  'flatqueue',
  '@shopify/flash-list',
  'nativewind',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  const babelTransform = [transformer, { ...options, configFile: './apps/mobile/babel.config.js' }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['apps/mobile/src', 'packages', 'dev/fakes', 'test'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    setupFilesAfterEnv: ['./test/app/jest-setup.ts'],
  };
}

// With a cold transform cache, the first test of a run takes about a minute.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000, maxWorkers: '100%' };
