const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * Inserts `FirebaseApp.configure()` into the iOS AppDelegate. React Native Firebase's own plugin finds no insertion
 * point in this SDK's template, and only warns. `mergeContents` throws when its anchor is missing.
 */
module.exports = function withFirebaseStartup(config) {
  return withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    // Firebase raises an exception when it is configured twice.
    if (!appDelegate.contents.includes('FirebaseApp.configure()')) {
      appDelegate.contents = CodeGenerator.mergeContents({
        tag: 'firebase-startup',
        src: appDelegate.contents,
        newSrc: '    FirebaseApp.configure()',
        anchor: /let delegate = ReactNativeDelegate\(\)/,
        offset: 0,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });
};
