import type { LinkType } from 'stream-engine';
import type { Tone } from '../../ui/theme';
import type { CommandRefusal } from '../commands/command';
import type { FailureCause } from '../session-machine';

/** In the order of display. */
export const NOTICE_SEVERITIES = ['error', 'warning', 'info'] as const;
export type NoticeSeverity = (typeof NOTICE_SEVERITIES)[number];

export const NOTICE_TONES = {
  error: 'danger',
  warning: 'warning',
  info: 'textMuted',
} as const satisfies Record<NoticeSeverity, Tone>;

/** What a notice is about. With the code, this is all that its text needs, and it holds no secret. */
export interface NoticeParameters {
  /** Of a microphone, a browser source, a chat channel, a scene or a person. */
  name?: string;
  /** What that person wrote. */
  message?: string;
  /** Why that person's command failed. */
  refusal?: CommandRefusal;
  linkType?: LinkType;
  /** May change while the notice lasts. */
  cause?: FailureCause | 'linksOff';
}

export interface NoticeAction {
  label: string;
  /** The screen to open. Without it, the action is the condition's `onAction`. */
  route?:
    | '/data-budget'
    | '/destinations'
    | '/moblink/relay'
    | '/overlays'
    | '/recordings'
    | '/settings/remote'
    | '/speech';
}

export interface NoticeDefinition {
  severity: NoticeSeverity;
  /** What happened. It says nothing about viewers: see `affects`. */
  summary: string | ((parameters: NoticeParameters) => string);
  /** While live, adds a sentence from the on-air value on what viewers get of these tracks. */
  affects?: 'video' | 'audio' | 'both';
  advice?: string;
  action?: NoticeAction;
  /**
   * `outage` vibrates at its start and at the recovery. `once` vibrates at its start, during a stream.
   * `repeating` vibrates and shows a toast for as long as it lasts. `toast` shows one at its start.
   * `message` vibrates at its start, at any time.
   */
  alert?: 'outage' | 'once' | 'repeating' | 'toast' | 'message';
  /** True if the notice reports an instant, so the time for which it shows means nothing. */
  isEvent?: boolean;
}
