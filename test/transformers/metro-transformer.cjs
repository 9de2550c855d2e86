// Metro's transformer, with its results shared between the Android and iOS
// bundles. A module's output depends on the platform only where Metro inlines
// `Platform.OS` or `Platform.select`, or picks an asset's variant.
const { transformerPath } = require('../../metro.config');
const { openCacheEntry } = require('./file-cache.cjs');

const metroTransformer = require(transformerPath);

exports.getCacheKey = metroTransformer.getCacheKey;

exports.transform = async (config, projectRoot, filePath, source, options) => {
  const transformModule = () =>
    metroTransformer.transform(config, projectRoot, filePath, source, options);
  if (options.type !== 'module' || source.includes('Platform')) {
    return transformModule();
  }
  // The directory lasts for one test run, so the path identifies the source.
  const entry = openCacheEntry(process.env.TRANSFORM_DIRECTORY, filePath);
  return entry.readValue() ?? entry.writeValue(await transformModule());
};
