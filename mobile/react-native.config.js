// Firebase's pods and the Crashlytics build phase fail without the project's file and its plugins.
const firebaseLinking = { platforms: process.env.GOOGLE_SERVICES_PLIST ? {} : { ios: null } };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
  },
};
