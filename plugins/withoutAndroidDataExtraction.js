/** From Android 12, `allowBackup="false"` may leave device-to-device transfer on. Data extraction rules turn it off. */
const { cp } = require('node:fs/promises');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';

function withRulesAttribute(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
}

function withRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        join(projectRoot, 'plugins', `${RULES_NAME}.xml`),
        join(platformProjectRoot, 'app/src/main/res/xml', `${RULES_NAME}.xml`),
      );
      return mod;
    },
  ]);
}

module.exports = (config) => withRulesFile(withRulesAttribute(config));
