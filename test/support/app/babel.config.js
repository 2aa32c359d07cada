// The app's configuration, except that a library's imports load on first use. That skips 40% of the modules.
module.exports = {
  extends: '../../../babel.config.js',
  overrides: [
    {
      test: /node_modules/,
      presets: [['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports: () => true }]],
    },
  ],
};
