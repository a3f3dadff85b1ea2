module.exports = {
  dependencies: {
    // iOS reads barcodes with the system's own scanner, so it needs no ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
