const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp: appConfig } = getConfig(path.resolve(__dirname, '..'), {
  isPublicConfig: true,
  skipPlugins: true,
});

// Expo Go and the browser use no native build settings, so those are left out.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  backgroundColor: appConfig.backgroundColor,
  experiments: appConfig.experiments,
  platforms: [...appConfig.platforms, 'web'],
};
