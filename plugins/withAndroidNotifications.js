// Notifee has no config plugin of its own.
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const SERVICE_NAME = 'app.notifee.core.ForegroundService';

// Notifee declares the type `shortService`, which Android ends after three minutes. `dataSync` is
// limited to six hours a day.
const FOREGROUND_SERVICE = {
  $: {
    'android:name': SERVICE_NAME,
    'android:foregroundServiceType': 'specialUse',
    // Notifee finds the icon by name. Without a reference, resource shrinking could remove it.
    'android:icon': '@drawable/notification_icon',
    'tools:replace': 'android:foregroundServiceType',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Keeps a connection to the hotel server to receive reservation alerts.',
      },
    },
  ],
};

function declareForegroundService(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const services = application.service ?? [];
  application.service = [
    ...services.filter((service) => service.$['android:name'] !== SERVICE_NAME),
    FOREGROUND_SERVICE,
  ];
  return config;
}

async function copyNotificationIcon(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  await cp(
    path.join(projectRoot, 'assets/notification-icon.xml'),
    path.join(platformProjectRoot, 'app/src/main/res/drawable/notification_icon.xml'),
  );
  return config;
}

module.exports = function withAndroidNotifications(config) {
  const configWithService = withAndroidManifest(config, declareForegroundService);
  return withDangerousMod(configWithService, ['android', copyNotificationIcon]);
};
