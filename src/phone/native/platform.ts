import { Platform } from 'react-native';

export type PlatformName = 'android' | 'ios';

export const platform: PlatformName = Platform.OS === 'ios' ? 'ios' : 'android';
