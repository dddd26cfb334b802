module.exports = {
  dependencies: {
    // Only iOS renders the blur, and its Android part would need a library from JitPack.
    '@react-native-community/blur': { platforms: { android: null } },
  },
};
