const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for either entry point. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // React Native's own defaults, which Expo reverses. A module loads when it is first used, so
  // start-up pays only for Today, and an export is a plain property rather than a getter.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return config;
};
