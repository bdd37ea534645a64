// Firebase's native code is linked only into a platform that has its Firebase file.
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const platforms = {
  ...(!existsSync(join(__dirname, 'GoogleService-Info.plist')) && { ios: null }),
  ...(!existsSync(join(__dirname, 'google-services.json')) && { android: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
