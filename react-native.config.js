// React Native Firebase adds two Xcode build phases, and both are turned off.
// The first copies the "react-native" key of firebase.json, which we do not
// use, and fails on any apostrophe or backslash escape in that file. The second
// fails without GoogleService-Info.plist; ios/scripts/configure-crashlytics.sh
// replaces it.
const withoutScriptPhases = { platforms: { ios: { scriptPhases: [] } } };

module.exports = {
  dependencies: {
    '@react-native-firebase/app': withoutScriptPhases,
    '@react-native-firebase/crashlytics': withoutScriptPhases,
  },
};
