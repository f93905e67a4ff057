// Notifee has no config plugin of its own.
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withProjectBuildGradle,
} = require('expo/config-plugins');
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

// Notifee asks every repository for `app.notifee:core:+`, so an outage of any would fail the build.
const EXCLUSIVE_REPOSITORY = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url = uri("$rootDir/../node_modules/@notifee/react-native/android/libs") }
      }
      filter { includeGroup "app.notifee" }
    }
  }
}
`;

function declareRepository(config) {
  if (!config.modResults.contents.includes(EXCLUSIVE_REPOSITORY)) {
    config.modResults.contents += EXCLUSIVE_REPOSITORY;
  }
  return config;
}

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
  const configWithRepository = withProjectBuildGradle(configWithService, declareRepository);
  return withDangerousMod(configWithRepository, ['android', copyNotificationIcon]);
};
