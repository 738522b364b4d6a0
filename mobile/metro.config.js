const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The project root is the working directory, so that other entry points can re-export this file.
module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.ts'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
