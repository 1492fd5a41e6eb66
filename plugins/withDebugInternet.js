const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const INTERNET = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

const grantInternet = async (manifestPath) => {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = document.manifest['uses-permission'] ?? [];
  document.manifest['uses-permission'] = [
    ...permissions.filter((permission) => permission.$['android:name'] !== INTERNET),
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
};

/** app.json blocks INTERNET. The debug manifests outrank it, so that they can reach Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await grantInternet(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
