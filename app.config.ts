import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#125A35';
const APPLICATION_ID = 'app.headland.mobile';

const config: ExpoConfig = {
    name: 'Headland',
    slug: 'headland',
    scheme: 'headland',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: { foregroundImage: './assets/images/icon-foreground.png', backgroundColor: BRAND_COLOR },
    },
    plugins: [
        [
            'expo-splash-screen',
            { image: './assets/images/icon-foreground.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        'expo-font',
        'expo-image',
    ],
};

export default config;
