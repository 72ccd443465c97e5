import type { Settings } from './settings';

export interface FrameSize {
  widthPx: number;
  heightPx: number;
}

const LANDSCAPE_SIZES: Record<Settings['resolution'], FrameSize> = {
  '1080p': { widthPx: 1920, heightPx: 1080 },
  '720p': { widthPx: 1280, heightPx: 720 },
  '480p': { widthPx: 854, heightPx: 480 },
};

export function getFrameSize({
  resolution,
  orientation,
}: Pick<Settings, 'resolution' | 'orientation'>): FrameSize {
  const { widthPx, heightPx } = LANDSCAPE_SIZES[resolution];
  return orientation === 'landscape' ? { widthPx, heightPx } : { widthPx: heightPx, heightPx: widthPx };
}
