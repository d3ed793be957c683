module.exports = {
  dependencies: {
    // iOS reads barcodes with AVFoundation, so ML Kit's scanner is not linked.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
