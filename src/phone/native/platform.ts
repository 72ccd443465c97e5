export type PlatformName = 'android' | 'ios';
