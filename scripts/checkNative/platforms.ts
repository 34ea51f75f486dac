export const NATIVE_PLATFORMS = ['android', 'ios'] as const;

export type NativePlatform = (typeof NATIVE_PLATFORMS)[number];
