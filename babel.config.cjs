module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-syntax-import-attributes', 'react-native-worklets/plugin'],
  // Bundles only the parts of Paper that are imported. It follows `import`, but not `export … from`.
  env: { production: { plugins: ['react-native-paper/babel'] } }
}
