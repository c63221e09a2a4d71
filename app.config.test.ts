import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const RELEASE_SETTINGS = {
    APP_VARIANT: 'release',
    EXPO_PUBLIC_SERVER_URL: 'https://farm.example:8443',
    EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
};

/** Resolves the configuration with Expo's CLI. overrides replace variables of a valid release build. */
async function resolveConfig(type: 'public' | 'introspect', overrides: Record<string, string> = {}) {
    const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'];
    const env = { ...process.env, ...RELEASE_SETTINGS, ...overrides, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const { stdout } = await promisify(execFile)(process.execPath, cliArguments, { env });
    return JSON.parse(stdout);
}

test.each([
    ['EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY', ''],
    ['EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY', ''],
    ['EXPO_PUBLIC_SERVER_URL', 'http://farm.example'],
])('a release build is refused when %s is "%s"', async (name, value) => {
    await expect(resolveConfig('public', { [name]: value })).rejects.toThrow(name);
});

test('a development build with an http server address has no associated domain', async () => {
    const config = await resolveConfig('public', { APP_VARIANT: '', EXPO_PUBLIC_SERVER_URL: 'http://farm.example' });

    expect(config.ios.associatedDomains).toBeUndefined();
});

describe('the resolved native configuration', () => {
    let ios;
    let android;

    const listAttributes = (elements) => elements.map((element) => element.$);

    beforeAll(async () => {
        ({ ios, android } = (await resolveConfig('introspect'))._internal.modResults);
    });

    test('iOS describes only the permissions that the app uses', () => {
        const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

        expect(Object.fromEntries(descriptions)).toEqual({
            NSCameraUsageDescription: expect.stringContaining('Headland'),
            NSPhotoLibraryUsageDescription: expect.stringContaining('Headland'),
            NSLocationWhenInUseUsageDescription: expect.stringContaining('Headland'),
            NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('Headland'),
            // The app never asks for this one, but an upload without its text is rejected.
            NSMotionUsageDescription: expect.stringContaining('Headland does not'),
            // A build phase of expo-dev-client removes this one from a release.
            NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
        });
    });

    test('iOS runs location and periodic tasks in the background', () => {
        expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
    });

    test('iOS uses the scene life cycle, which Xcode 27 requires', () => {
        expect(ios.infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
    });

    test('iOS has its Maps key', () => {
        expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
    });

    test("the only iOS entitlement shares passkeys with the server's domain", () => {
        expect(ios.entitlements).toEqual({ 'com.apple.developer.associated-domains': ['webcredentials:farm.example'] });
    });

    // CAMERA, POST_NOTIFICATIONS and the network state come from the libraries' manifests, which Gradle merges later.
    test('Android declares only the permissions that the app uses', () => {
        const names = listAttributes(android.manifest.manifest['uses-permission'])
            .filter((attributes) => attributes['tools:node'] !== 'remove')
            .map((attributes) => attributes['android:name'].replace('android.permission.', ''));

        expect(names.sort()).toEqual([
            'ACCESS_BACKGROUND_LOCATION',
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_LOCATION',
            'INTERNET',
            'RECEIVE_BOOT_COMPLETED',
            'VIBRATE',
            // The camera needs it below Android 10.
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    test.each([
        ['com.google.android.geo.API_KEY', { 'android:value': 'android-key' }],
        ['expo.modules.location.foreground_service_icon', { 'android:resource': expect.any(String) }],
        ['expo.modules.notifications.default_notification_icon', { 'android:resource': expect.any(String) }],
    ])('Android sets %s', (name, expectedAttributes) => {
        const metadata = listAttributes(android.manifest.manifest.application[0]['meta-data']);

        expect(metadata).toContainEqual({ 'android:name': name, ...expectedAttributes });
    });

    test("Android raises AsyncStorage's size limit", () => {
        expect(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value).toBe('100');
    });
});
