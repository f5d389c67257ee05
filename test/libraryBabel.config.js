// How Jest transforms node_modules, which dominates a run with a cold cache. With lazy imports,
// as in Metro's inline requires, a library's index file loads only the modules that a test uses.
module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        lazyImportExportTransform: () => true,
        unstable_transformProfile: 'hermes-stable',
      },
    ],
  ],
  overrides: [
    {
      test: /react-native-(gifted-chat|zoom-toolkit)/,
      plugins: ['react-native-worklets/plugin'],
    },
  ],
};
