import { compact } from 'es-toolkit';
import type { OnAir } from '../on-air';
import { NOTICE_CATALOG } from './catalog';
import type { NoticeDefinition } from './definition';
import type { NoticeCondition } from './notice';

const VIDEO_PHRASES: Record<OnAir['video'], string | undefined> = {
  camera: undefined,
  stillFrame: 'see a still frame',
  card: 'see a card',
  black: 'see no camera',
  none: 'have no picture',
};

/** What happened, without advice or a statement about viewers, so it also suits a past notice. */
export function getNoticeSummary(condition: NoticeCondition): string {
  const { summary } = NOTICE_CATALOG[condition.code];
  return typeof summary === 'string' ? summary : summary(condition);
}

function getCameraPhrase({ video, inset }: OnAir): string | undefined {
  if (video === 'black' && inset !== 'none') return 'see the inset on black';
  if (video === 'stillFrame' && inset === 'camera') return 'see the inset on a still frame';
  return VIDEO_PHRASES[video];
}

function getVideoPhrase(onAir: OnAir): string | undefined {
  const phrase = getCameraPhrase(onAir);
  return phrase && onAir.overlayIds.length > 0 ? `${phrase} under your overlays` : phrase;
}

/** The app's only statement about viewers. Undefined if there are none, or they get the tracks as usual. */
export function describeViewers(onAir: OnAir, tracks: NoticeDefinition['affects']): string | undefined {
  if (!onAir.isLive || !tracks) return undefined;
  const phrases = compact([
    tracks !== 'audio' && getVideoPhrase(onAir),
    tracks !== 'video' && onAir.audio !== 'microphone' && 'hear nothing',
  ]);
  return phrases.length > 0 ? `Viewers ${phrases.join(' and ')}.` : undefined;
}
