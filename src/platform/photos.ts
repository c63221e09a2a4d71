export type PhotoSource = object;
