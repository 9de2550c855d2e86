const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

module.exports = mergeConfig(phoneConfig, {
  transformerPath: require.resolve('./metro-transformer.cjs'),
  // Each further worker would load and warm up its own copy of Babel.
  maxWorkers: 1,
});
