module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod's module build uses `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
