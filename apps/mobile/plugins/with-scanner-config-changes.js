const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A scanner that connects or goes to sleep can change Android's `navigation` configuration as well
 * as `keyboard`. Android recreates an activity that does not declare both, which closes the camera
 * and any open sheet.
 */
module.exports = function withScannerConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
};
