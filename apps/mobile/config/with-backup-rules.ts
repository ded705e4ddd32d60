import { join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

/** An `include` rule excludes every file that it does not name. */
const USER_DATABASE_ONLY = { include: [{ $: { domain: 'database', path: 'user.db' } }] };

const RULE_RESOURCES = [
  // Android 11 and earlier.
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': USER_DATABASE_ONLY },
  },
  // Android 12 and later.
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': [USER_DATABASE_ONLY], 'device-transfer': [USER_DATABASE_ONLY] } },
  },
];

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
      for (const { name, xml } of RULE_RESOURCES) {
        await XML.writeXMLAsync({ path: join(resourceDirectory, 'xml', `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);

const withRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });

/** Android stops backing up an app whose files exceed 25 MB, so the offline map and cache.db are left out. */
export const withBackupRules: ConfigPlugin = (config) => withRuleAttributes(withRuleFiles(config));
