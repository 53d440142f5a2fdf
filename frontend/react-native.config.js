// Crashlytics adds an Xcode build phase that uploads symbols and needs GoogleService-Info.plist.
const ios = process.env.GOOGLE_SERVICE_INFO_PLIST ? {} : { scriptPhases: [] };

module.exports = { dependencies: { '@react-native-firebase/crashlytics': { platforms: { ios } } } };
