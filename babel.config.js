module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-paper/babel', 'react-native-worklets/plugin'],
};
