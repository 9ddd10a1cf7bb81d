module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // libsodium reads `import.meta`, which a plain script does not have.
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
