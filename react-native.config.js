require("tsx/cjs");

const { hasFirebaseFiles } = require("./plugins/firebase-files");

const UNLINKED = { platforms: { android: null, ios: null } };

// Crashlytics adds an iOS build phase that fails without GoogleService-Info.plist.
module.exports = {
  dependencies: hasFirebaseFiles(__dirname)
    ? {}
    : { "@react-native-firebase/app": UNLINKED, "@react-native-firebase/crashlytics": UNLINKED },
};
