import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

/** expo-sqlite's directory. An `include` excludes everything else, the session tokens too. */
const DATABASE_RULE = '<include domain="file" path="SQLite" />';

const XML_BY_RESOURCE_NAME = {
  backup_rules: `<full-backup-content>${DATABASE_RULE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${DATABASE_RULE}</cloud-backup>
  <device-transfer>${DATABASE_RULE}</device-transfer>
</data-extraction-rules>`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [resourceName, xml] of Object.entries(XML_BY_RESOURCE_NAME)) {
        await writeFile(path.join(directory, `${resourceName}.xml`), `${xml}\n`);
      }
      return modConfig;
    },
  ]);

/** Makes Android's backup and device transfer carry the database, a guest's only copy. */
const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withAndroidBackupRules;
