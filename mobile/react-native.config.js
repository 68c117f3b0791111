module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': {
      // The library's symbol upload fails every build that lacks GoogleService-Info.plist.
      // ios/scripts/configure-app.sh runs it in release builds instead.
      platforms: { ios: { scriptPhases: [] } },
    },
  },
};
