import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';

const BRAND_COLOR = '#125A35';
const APPLICATION_ID = 'app.headland.mobile';
const LOGO_PATH = './assets/images/icon-foreground.png';
const NOTIFICATION_ICON_PATH = './assets/images/notification-icon.png';
// Android's default of 6 MB is too small for the cache of a large farm and a day of unsent track points.
const ASYNC_STORAGE_SIZE_MB = 100;

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
const iosGoogleMapsApiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY;

/** null unless the server's address is https, which passkeys and release builds require. */
const httpsHostname = serverUrl.startsWith('https://') ? new URL(serverUrl).hostname : null;

function validateReleaseSettings(): void {
    if (!httpsHostname) throw new Error(`A release build requires an https EXPO_PUBLIC_SERVER_URL, not "${serverUrl}"`);
    if (!iosGoogleMapsApiKey) throw new Error('A release build requires EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY');
    if (!androidGoogleMapsApiKey) throw new Error('A release build requires EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY');
}

const withAsyncStorageSize: ConfigPlugin = (expoConfig) =>
    withGradleProperties(expoConfig, (gradleConfig) => ({
        ...gradleConfig,
        modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(ASYNC_STORAGE_SIZE_MB),
        ),
    }));

// expo-notifications always adds this entitlement. Every notification is local, and a free Apple account cannot sign it.
const withoutPushEntitlement: ConfigPlugin = (expoConfig) =>
    withEntitlementsPlist(expoConfig, (entitlementsConfig) => {
        delete entitlementsConfig.modResults['aps-environment'];
        return entitlementsConfig;
    });

if (process.env.APP_VARIANT === 'release') validateReleaseSettings();

const config: ExpoConfig = {
    name: 'Headland',
    slug: 'headland',
    scheme: 'headland',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/images/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        associatedDomains: httpsHostname ? [`webcredentials:${httpsHostname}`] : undefined,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: LOGO_PATH,
            monochromeImage: './assets/images/icon-monochrome.png',
            backgroundColor: BRAND_COLOR,
        },
        // The cache holds teammates' positions and messages.
        allowBackup: false,
        // expo-task-manager delivers readings as persisted jobs, and does not declare their permission.
        permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'com.google.android.c2dm.permission.RECEIVE',
        ],
    },
    plugins: [
        // A build with Xcode 27 or later crashes at launch without the scene life cycle.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Headland shows where you are on the farm map. Your team sees it only while sharing is on.',
                locationAlwaysAndWhenInUsePermission:
                    'While sharing is on, Headland keeps your team up to date and records machine tracks with the app closed.',
                locationAlwaysPermission: false,
                // expo-location links Core Motion, and App Store Connect rejects such a build without this text.
                motionUsagePermission: 'Headland does not read your motion or fitness activity.',
                isIosBackgroundLocationEnabled: true,
                isAndroidBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: true,
                androidForegroundServiceIcon: NOTIFICATION_ICON_PATH,
            },
        ],
        [
            'expo-image-picker',
            {
                cameraPermission: 'Headland uses the camera for photos of placemarks, tasks and messages.',
                photosPermission: 'Headland adds the photos you choose to placemarks, tasks and messages.',
                microphonePermission: false,
            },
        ],
        ['expo-notifications', { icon: NOTIFICATION_ICON_PATH, color: BRAND_COLOR }],
        ['expo-splash-screen', { image: LOGO_PATH, imageWidth: 220, backgroundColor: BRAND_COLOR }],
        ['expo-secure-store', { faceIDPermission: false }],
        'expo-background-task',
        'expo-font',
        'expo-image',
        '@react-native-community/datetimepicker',
    ],
};

export default withoutPushEntitlement(withAsyncStorageSize(config));
