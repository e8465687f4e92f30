import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const rule = (domain: string, path: string, more = {}): XML.XMLObject => ({ $: { domain, path, ...more } });

// Android copies only what is listed. The access token is not: its key never leaves the old phone.
const DIARY = [rule('file', 'SQLite'), rule('database', '.')];
// Android stops backing an app up to the cloud altogether at 25 MB, so photos go only from phone to phone.
const PHOTOS = ['file', 'visit-photos'] as const;

const RULE_FILES = {
  // Android 11 and older.
  backup_rules: {
    'full-backup-content': {
      include: [...DIARY, rule(...PHOTOS, { requireFlags: 'deviceToDeviceTransfer' })],
    },
  },
  data_extraction_rules: {
    'data-extraction-rules': {
      'cloud-backup': { include: DIARY },
      'device-transfer': { include: [...DIARY, rule(...PHOTOS)] },
    },
  },
};

/** Carries the diary to a new phone. expo-secure-store's own rules would leave it behind. */
const withAndroidBackup: ConfigPlugin = (config) => {
  const withRules = withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        await XML.writeXMLAsync({ path: `${resources}/xml/${name}.xml`, xml });
      }
      return mod;
    },
  ]);
  return withAndroidManifest(withRules, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};

export default withAndroidBackup;
