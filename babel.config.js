module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Bundles only the Paper components that the app imports.
    production: {plugins: ['react-native-paper/babel']},
  },
};
