/** The simulator's `LinkConditions`, whose header documents the fields and their defaults. */
export interface LinkConditions {
  rateKbps?: number;
  rttMs?: number;
  jitterMs?: number;
  lossPct?: number;
  lossRunLength?: number;
  queueBytes?: number;
  policerKbps?: number;
  isUplinkCut?: boolean;
  isDownlinkCut?: boolean;
  natGeneration?: number;
  mtuBytes?: number;
  reorderPct?: number;
  reorderMs?: number;
  grantIntervalMs?: number;
  downlinkBatchMs?: number;
  isHop?: boolean;
  hopIndex?: number;
  uplinkIndex?: number;
}

/** The simulator's `EncoderOptions`, whose header documents the fields and their defaults. */
export interface EncoderOptions {
  /** The maximum bitrate. */
  videoKbps: number;
  audioKbps?: number;
  audioSkewPpm?: number;
  responseMs?: number;
  keyframeSizeFactor?: number;
  overshootFactor?: number;
  surgeFactor?: number;
}

export interface LinkChange {
  atS: number;
  linkIndex: number;
  /** The other conditions stay as they are. */
  conditions: LinkConditions;
}

export interface Scenario {
  durationS: number;
  links: LinkConditions[];
  changes?: LinkChange[];
  latencyMs: number;
  encoder: EncoderOptions;
  /** False for plain SRT over the first link. */
  isBonding?: boolean;
  /** True by default. */
  isAdaptive?: boolean;
  hasFastRecovery?: boolean;
  receiver?: {
    linkTimeoutMs?: number;
    padsReplies?: boolean;
    broadcastsNaks?: boolean;
    ackThrottleFactor?: number;
  };
  listener?: { repeatsNaks?: boolean; reorderTolerance?: number; acknowledgesDroppedPackets?: boolean };
  /** The bitrate policy gets the events of this span only at its end, as when JavaScript is blocked. */
  blockedPolicy?: { fromS: number; toS: number };
  seed?: number;
  /** 1 by default. */
  reportIntervalS?: number;
}

export interface IntervalReport {
  /** Video that was lost, or followed a lost frame before the next keyframe. */
  brokenS: number;
  playedKbps: number;
  /** On all links, IP and UDP headers included. */
  sentKbps: number;
  audioFrameCount: number;
  lostAudioFrameCount: number;
  /** From capture to play. */
  maxDelayMs: number;
  maxLipSyncErrorMs: number;
  peakMemoryMB: number;
}

export interface SimulationResult {
  type: 'result';
  intervals: IntervalReport[];
  keyframeCount: number;
}
