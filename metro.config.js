const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { RINGWELL_API_URL, RINGWELL_RING } = process.env;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // babel.config.js inlines these variables, so a change must invalidate the cache.
  cacheVersion: JSON.stringify([RINGWELL_API_URL, RINGWELL_RING]),
  resolver: { blockList: [/\/server\/(\.venv|instance)\//] },
});
