// An Expo config plugin. iOS has no setting for this: the app marks its own folders when it starts.
const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

const EXCLUDE = `    for folder in [FileManager.SearchPathDirectory.documentDirectory, .libraryDirectory] {
      if var url = FileManager.default.urls(for: folder, in: .userDomainMask).first {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? url.setResourceValues(values)
      }
    }

`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('The app delegate has no launch method to add to');
    if (!contents.includes(EXCLUDE))
      mod.modResults.contents = contents.replace(LAUNCH, (start) => start + EXCLUDE);
    return mod;
  });
