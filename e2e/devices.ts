import type { AppOptions } from './openApp';

export interface Device extends Pick<AppOptions, 'height' | 'fontScale'> {
  language: string;
  width: number;
}

/** The design's size and the narrowest ones. `npm run capture:screenshots` covers the rest. */
export const TEST_DEVICES: Device[] = [
  { language: 'en', width: 390 },
  { language: 'hi', width: 320 },
  { language: 'ta', width: 320, fontScale: 2 },
];

export function getDeviceName({ language, width, fontScale = 1 }: Device): string {
  return `${language}-${width}-${fontScale * 100}`;
}
