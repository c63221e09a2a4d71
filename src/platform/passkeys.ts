export type PasskeyClient = object;
