import type { LinkMode, LinkStat } from 'stream-engine';
import type { BatteryStatus } from '../../services/services';
import type { ControlState } from '../../stream/commands/control-state';
import type { Notice } from '../../stream/notices/notice';
import type { OnAir } from '../../stream/on-air';
import type { SessionState } from '../../stream/session-machine';
import type { SourceHealth } from '../browser-sources/source-health';
import type { HeatStatus } from '../heat/heat';
import type { NamedLink } from '../links/link';
import type { ObsStatus } from '../obs/obs-connection';

// What the phone sends to operators. `requests.ts` has the other direction, and docs/remote.md both.

export const STATS_INTERVAL_MS = 1000;
/** Of a message to the streamer, in characters. */
export const MAX_MESSAGE_LENGTH = 500;

export type Refusal =
  | { reason: 'wrongPin'; attemptsLeft: number }
  | { reason: 'locked'; retryAfterMs: number }
  | { reason: 'pinRequired' | 'signedOut' | 'tooManyOperators' | 'tooManyVideoClients' };

/** The last message of its connection. */
export type RefusedMessage = { type: 'refused'; message: string } & Refusal;

export interface StateMessage extends ControlState {
  type: 'state';
  state: SessionState;
  /** Whether there is a stream to stop. True in the Error state while the app is still retrying. */
  isActive: boolean;
  destination?: string;
  onAir: OnAir;
  notices: Pick<Notice, 'code' | 'severity' | 'text' | 'startedAtMs'>[];
  /** The text of the notice that says why the stream dropped or failed. */
  error?: string;
  /** The texts of the other notices, except those of severity `info`. */
  warnings: string[];
  networks: (NamedLink & { mode: LinkMode })[];
  obs: ObsStatus;
  sources: ({ id: string } & SourceHealth)[];
  /** The sources that hide the cameras now. */
  coverIds: string[];
}

/** Sent to video clients only. The binary messages that follow are a new stream of fragmented MP4. */
export interface VideoMessage {
  type: 'video';
  /** Absent while the encoders are stopped. */
  mimeType?: string;
}

export type LinkSample = NamedLink & Omit<LinkStat, 'transferredBytes'>;

export interface StatsSample {
  bitrateKbps: number;
  links: LinkSample[];
}

export interface StatsMessage extends StatsSample {
  type: 'stats';
  /** Measured on the phone, so the operator's clock does not matter. */
  elapsedMs: number;
  heat: Pick<HeatStatus, 'severity' | 'label' | 'temperatureC'>;
  battery: BatteryStatus & { isLow: boolean };
}

export interface ResultMessage {
  type: 'result';
  id?: string | number;
  ok: boolean;
  error?: string;
}

export type PanelMessage =
  | { type: 'signedIn'; token: string }
  | { type: 'history'; samples: StatsSample[] }
  | { type: 'audioLevel'; levelDbfs: number }
  | RefusedMessage
  | StateMessage
  | StatsMessage
  | ResultMessage;
