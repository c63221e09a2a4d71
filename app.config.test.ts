import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const RELEASE_SETTINGS = {
    APP_VARIANT: 'release',
    EXPO_PUBLIC_SERVER_URL: 'https://farm.example:8443',
    EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
};

function loadConfig(settings: Record<string, string>) {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });
    jest.resetModules();
    return jest.requireActual('./app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test.each(['EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY', 'EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY', 'EXPO_PUBLIC_SERVER_URL'])(
    'a release build is refused without %s',
    (name) => {
        expect(() => loadConfig({ ...RELEASE_SETTINGS, [name]: '' })).toThrow(name);
    },
);

test('a release build is refused with an http server address', () => {
    expect(() => loadConfig({ ...RELEASE_SETTINGS, EXPO_PUBLIC_SERVER_URL: 'http://farm.example' })).toThrow('https');
});

test('a development build with an http server address has no associated domain', () => {
    expect(loadConfig({ EXPO_PUBLIC_SERVER_URL: 'http://farm.example' }).ios.associatedDomains).toBeUndefined();
});

describe('the resolved native configuration', () => {
    let ios;
    let android;

    const listAttributes = (elements) => elements.map((element) => element.$);

    beforeAll(async () => {
        const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
            env: { ...process.env, ...RELEASE_SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        });
        ({ ios, android } = JSON.parse(stdout)._internal.modResults);
    });

    test('iOS describes only the permissions that the app uses', () => {
        const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

        expect(Object.fromEntries(descriptions)).toEqual({
            NSCameraUsageDescription: expect.stringContaining('Headland'),
            NSPhotoLibraryUsageDescription: expect.stringContaining('Headland'),
            NSLocationWhenInUseUsageDescription: expect.stringContaining('Headland'),
            NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('Headland'),
            // A build phase of expo-dev-client removes this one from a release.
            NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
        });
    });

    test('iOS runs location and periodic tasks in the background', () => {
        expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
    });

    test('iOS has its Maps key', () => {
        expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
    });

    test("iOS shares passkeys with the server's domain", () => {
        expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['webcredentials:farm.example']);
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
