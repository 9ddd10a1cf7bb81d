const { createTransformer } = require('babel-jest');

// Compiling React Native is most of a cold run. Its output is the same for iOS and Android, but
// Jest keeps one cache per project.
const babel = createTransformer({
  configFile: false,
  presets: ['module:@react-native/babel-preset'],
});
const compiled = new Map();

module.exports = {
  getCacheKey: babel.getCacheKey,
  process(source, file, options) {
    if (!compiled.has(file)) compiled.set(file, babel.process(source, file, options));
    return compiled.get(file);
  },
};
