const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

// NativeWind injects no styles into a phone bundle unless the working directory is the project's.
process.chdir(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'src/global.css'),
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
