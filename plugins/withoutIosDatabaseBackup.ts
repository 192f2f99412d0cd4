import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** Creates the directory first, because the attribute can only be set on an existing item. */
const EXCLUSION_SWIFT = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }`;

/** expo-sqlite keeps its files in Documents/SQLite, which iCloud backs up unless it is excluded. */
const withoutIosDatabaseBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      tag: 'exclude-database-from-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutIosDatabaseBackup;
