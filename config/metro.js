const { getDefaultConfig } = require('expo/metro-config');

/** Metro's settings for either entry point. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module then loads when it is first used, so start-up pays only for Today.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
