const { getDefaultConfig } = require('expo/metro-config');

const transform = {
  experimentalImportSupport: true,
  // Evaluates a module when it is first used, so that the app's start skips a third of them.
  inlineRequires: true,
  nonInlinedRequires: [
    // Used by nearly every render.
    ...['react', 'react/jsx-dev-runtime', 'react/jsx-runtime', 'react-native'],
    // Inlining these bundles their CommonJS builds beside their ES module builds.
    ...['@reduxjs/toolkit', 'immer', 'redux', 'redux-thunk', 'reselect'],
  ],
};

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = async () => ({ transform });

module.exports = config;
