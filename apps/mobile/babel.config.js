module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [
      // libsodium reads `import.meta`, which a plain script does not have.
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
    // It leaves out the parts of Paper that the app does not use.
    plugins: isWeb ? ['react-native-paper/babel'] : [],
  };
};
