const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// The database is AsyncStorage: visits and favorites. A cloud backup leaves out all files, because
// photos stay on the phone and Android drops a backup above 25 MB. A direct transfer copies them.
// Neither includes shared preferences, which hold the session token.
const DATABASE_RULE = '<include domain="database" path="." />';
const FILE_RULE = '<include domain="file" path="." />';

const RESOURCE_FILES = {
  // Android 11 and earlier.
  "backup_rules.xml": `<full-backup-content>${DATABASE_RULE}</full-backup-content>`,
  "data_extraction_rules.xml": `<data-extraction-rules>
  <cloud-backup>${DATABASE_RULE}</cloud-backup>
  <device-transfer>${DATABASE_RULE}${FILE_RULE}</device-transfer>
</data-extraction-rules>`,
};

async function writeResourceFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(directory, { recursive: true });
  for (const [name, xml] of Object.entries(RESOURCE_FILES)) {
    await writeFile(path.join(directory, name), xml);
  }
  return config;
}

function referenceResourceFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:fullBackupContent"] = "@xml/backup_rules";
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return config;
}

module.exports = function withAndroidBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ["android", writeResourceFiles]);
  return withAndroidManifest(configWithFiles, referenceResourceFiles);
};
