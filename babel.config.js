module.exports = {
  // Babel's CommonJS transform, which is React Native's default, assigns each export where
  // Expo's defines a getter for it. That saves about 150 kB of bytecode.
  presets: [['babel-preset-expo', { disableImportExportTransform: false }]],
};
