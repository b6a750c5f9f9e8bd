const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

function buildNetworkSecurityConfig(isCleartextPermitted) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${isCleartextPermitted}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

async function writeNetworkSecurityConfig(androidRoot, sourceSet, isCleartextPermitted) {
  const outputDirectory = path.join(androidRoot, 'app/src', sourceSet, 'res/xml');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, `${RESOURCE_NAME}.xml`),
    buildNetworkSecurityConfig(isCleartextPermitted),
  );
}

/**
 * Makes Android trust the certificate authorities that an administrator has installed, which it
 * otherwise ignores. Only the debug source sets permit cleartext, to load the bundle from Metro.
 */
module.exports = function withUserCertificateAuthorities(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const androidRoot = modConfig.modRequest.platformProjectRoot;
      await writeNetworkSecurityConfig(androidRoot, 'main', false);
      await writeNetworkSecurityConfig(androidRoot, 'debug', true);
      await writeNetworkSecurityConfig(androidRoot, 'debugOptimized', true);
      return modConfig;
    },
  ]);
};
