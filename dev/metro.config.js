const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// A package with no `react-native` export, such as jschardet, publishes its build without Node modules as `browser`.
config.resolver.unstable_conditionNames = ['browser'];

module.exports = withNativeWind(config, {
  input: '../app/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
