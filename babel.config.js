module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves the unused parts of Paper out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, which has no import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
