import type { Settings } from '../../stream/settings';
import { BYTES_PER_GB } from './data-budget';
import type { DataUsage } from './data-usage';

/** MPEG-TS, SRT, UDP and IP headers, and acknowledgements. */
const WIRE_OVERHEAD_FACTOR = 1.1;
/** A shorter stream is mostly its start-up, so its rate predicts little. */
const MIN_MEASURED_DURATION_S = 10;
const BYTES_PER_KILOBIT = 125;

export interface HoursLeft {
  hours: number;
  /** False when the estimate assumes that the link carries the whole stream at the maximum bitrate. */
  isMeasured: boolean;
}

export function estimateHoursLeft(
  linkId: string,
  allowanceGb: number,
  usage: DataUsage,
  settings: Settings,
): HoursLeft {
  const remainingBytes = Math.max(0, allowanceGb * BYTES_PER_GB - (usage.monthBytes[linkId] ?? 0));
  const streamBytes = usage.streamBytes[linkId] ?? 0;
  const isMeasured = usage.streamDurationS >= MIN_MEASURED_DURATION_S && streamBytes > 0;
  const bytesPerS = isMeasured
    ? streamBytes / usage.streamDurationS
    : (settings.videoBitrateMaxKbps + settings.audioBitrateKbps) * BYTES_PER_KILOBIT * WIRE_OVERHEAD_FACTOR;
  return { hours: remainingBytes / bytesPerS / 3600, isMeasured };
}
