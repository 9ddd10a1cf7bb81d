const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Paper would bring a second icon font of over 1 MB, which the app never draws.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith('vector-icons/MaterialCommunityIcons') ? '@expo/vector-icons/Octicons' : name,
    platform
  );

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
