/** H:MM:SS. */
export function formatDuration(durationMs: number): string {
  const totalS = Math.max(0, Math.floor(durationMs / 1000));
  const padPart = (value: number): string => String(value).padStart(2, '0');
  return `${Math.floor(totalS / 3600)}:${padPart(Math.floor(totalS / 60) % 60)}:${padPart(totalS % 60)}`;
}

/** Megabits a second with one decimal, without the unit. */
export function formatMbps(bitrateKbps: number): string {
  return (bitrateKbps / 1000).toFixed(1);
}

/** Decimal units, as carriers and phones count them. */
export function formatBytes(byteCount: number): string {
  return byteCount >= 1e9 ? `${(byteCount / 1e9).toFixed(2)} GB` : `${(byteCount / 1e6).toFixed(1)} MB`;
}

/** Slow to create, so use one for a whole list. It keeps the time zone in which it was created. */
export function createDateTimeFormat(): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
}
