import type { LinkMode, LinkStat } from 'stream-engine';
import type { BatteryStatus } from '../../services/services';
import type { ControlState } from '../../stream/commands/control-state';
import type { Notice } from '../../stream/notices/notice';
import type { OnAir } from '../../stream/on-air';
import type { SessionState } from '../../stream/session-machine';
import type { HeatStatus } from '../heat/heat';
import type { NamedLink } from '../links/link';

// What the phone sends to operators. `requests.ts` has the other direction, and docs/remote.md both.

export const STATS_INTERVAL_MS = 1000;

export type Refusal =
  | { reason: 'wrongPin'; attemptsLeft: number }
  | { reason: 'locked'; retryAfterMs: number }
  | { reason: 'pinRequired' | 'signedOut' | 'tooManyOperators' };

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
  | RefusedMessage
  | StateMessage
  | StatsMessage
  | ResultMessage;
