module.exports = {
  assets: ['./src/assets/fonts'],
  dependencies: {
    // Only an iPhone needs the system's heading; Android's field is calibrated.
    'react-native-compass-heading': { platforms: { android: null } },
  },
};
