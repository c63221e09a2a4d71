/** Under `npm run dev`, Metro serves the preview. An exported preview is served by the development server itself. */
export const SERVER_URL: string = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
