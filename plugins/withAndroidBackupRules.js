const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const INCLUDE_DATABASES = '<include domain="database" path="." />';

const RULES_BY_RESOURCE_NAME = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${INCLUDE_DATABASES}</full-backup-content>`,
  // A transfer between phones has no size limit, and with no rule it copies everything.
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${INCLUDE_DATABASES}</cloud-backup></data-extraction-rules>`,
};

/**
 * Android skips an app's whole cloud backup above 25 MB, which about a hundred photos reach.
 * These rules back up the records, which are in a database, and leave the photos out.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    Object.assign(application.$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [resourceName, rules] of Object.entries(RULES_BY_RESOURCE_NAME)) {
        await writeFile(path.join(directory, `${resourceName}.xml`), rules);
      }
      return modConfig;
    },
  ]);
};
