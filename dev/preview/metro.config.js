const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// The preview imports the fakes in dev/, which is not a workspace.
config.watchFolders.push(`${__dirname}/../fakes`);

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: `${__dirname}/tailwind.config.js`,
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
