module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-syntax-import-attributes', 'react-native-worklets/plugin']
}
