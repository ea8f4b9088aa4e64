import { Platform } from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;

export type PhonePlatform = (typeof PLATFORMS)[number];

export function setPlatform(platform: PhonePlatform) {
  jest.replaceProperty(Platform, 'OS', platform);
}
