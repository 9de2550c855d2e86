// babel-jest, with one cache for the Android and iOS projects. Jest keeps a cache
// for each project, although the platform changes only how imports resolve.
const path = require('node:path');
const { createTransformer } = require('babel-jest');
const { openCacheEntry } = require('./file-cache.cjs');

const babelJest = createTransformer();

exports.getCacheKey = (source, filePath, options) =>
  babelJest.getCacheKey(source, filePath, { ...options, configString: '' });

exports.process = (source, filePath, options) => {
  const entry = openCacheEntry(
    path.join(options.config.cacheDirectory, 'shared-transforms'),
    exports.getCacheKey(source, filePath, options),
  );
  return (
    entry.readValue() ??
    entry.writeValue(babelJest.process(source, filePath, options))
  );
};

exports.canInstrument = babelJest.canInstrument;
