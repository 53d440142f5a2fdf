const UNLINKED = { platforms: { ios: null, android: null } };

// The dev entry sends no crash reports, so a development build needs no Firebase.
export default {
  dependencies: {
    '@react-native-firebase/app': UNLINKED,
    '@react-native-firebase/crashlytics': UNLINKED,
  },
};
