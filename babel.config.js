module.exports = {
  // nativewind/babel also adds the worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // The FormatJS polyfills ship static class blocks.
    '@babel/plugin-transform-class-static-block',
    // zod ships `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { cwd: __dirname, alias: { '@': './src', '@test': './test' } }],
  ],
};
