import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUDE_MEDIA_FOLDER = `    do {
      var folder = FileManager.default.urls(for: .libraryDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("Paperkin", isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try folder.setResourceValues(values)
    } catch {
      NSLog("Paperkin could not keep its files out of the backup: %@", error.localizedDescription)
    }`;

/**
 * iOS would send every page to iCloud, without the records that AsyncStorage keeps out of its backup.
 * expo-file-system cannot mark a folder, so the app marks the phone media store's at each launch.
 */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'paperkin-no-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_MEDIA_FOLDER,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutIosBackup;
