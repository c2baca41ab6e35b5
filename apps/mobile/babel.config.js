module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites imports from react-native-paper so that only the components in use are bundled.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
