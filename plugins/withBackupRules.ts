import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

/**
 * Keeps health data out of Android's cloud backup. From Android 12, a direct transfer to a new
 * phone carries the workout databases, and no token.
 */
const withBackupRules: ConfigPlugin = (config) => withManifestAttributes(withRulesResource(config));

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/dataExtractionRules.xml'),
        path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
      );
      return modConfig;
    },
  ]);

const withManifestAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    // Android 11 and earlier read this attribute instead.
    application.$['android:fullBackupContent'] = 'false';
    return manifestConfig;
  });

export default withBackupRules;
