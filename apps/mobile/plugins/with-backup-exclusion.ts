import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

const RULES_RESOURCE = 'data_extraction_rules';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

/** From Android 12, `allowBackup="false"` no longer stops a device-to-device transfer. */
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * AsyncStorage keeps its database under Application Support. It sets the same flag, but on a URL
 * with no `file` scheme, and resource values apply to file URLs only.
 */
const EXCLUSION_SWIFT = `    do {
      var supportDirectory = try FileManager.default.url(
        for: .applicationSupportDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try supportDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Application Support from backup: %@", error.localizedDescription)
    }`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_RESOURCE}.xml`), RULES_XML);
      return mod;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE}`;
    return mod;
  });

const withExcludedSupportDirectory: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    // Throws if the template no longer contains `anchor`.
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'upbow-backup-exclusion',
      src: mod.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** Keeps practice data out of iCloud and Google backups. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withRulesAttribute, withExcludedSupportDirectory]);

export default withBackupExclusion;
