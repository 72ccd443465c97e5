/** Past this delay, playback jumps to `TARGET_DELAY_S` behind the newest frame. */
const MAX_DELAY_S = 1;
const TARGET_DELAY_S = 0.3;
/** Several keyframe intervals, so that removing older frames leaves the current one decodable. */
const RETAINED_DURATION_S = 10;

/** Safari on an iPhone has only ManagedMediaSource. WebCodecs is no option, since it needs a secure context. */
const { MediaSource, ManagedMediaSource } = window as {
  MediaSource?: typeof window.MediaSource;
  ManagedMediaSource?: typeof window.MediaSource;
};

export interface VideoPlayer {
  /** Takes the header of a fragmented MP4 stream, then each fragment. */
  appendData(data: ArrayBuffer): void;
  close(): void;
}

/** Returns undefined if the browser cannot play `mimeType`. */
export function openVideoPlayer(video: HTMLVideoElement, mimeType: string): VideoPlayer | undefined {
  const Source = MediaSource ?? ManagedMediaSource;
  if (!Source?.isTypeSupported(mimeType)) return undefined;
  const source = new Source();
  const sourceUrl = URL.createObjectURL(source);
  const pendingData: ArrayBuffer[] = [];
  let buffer: SourceBuffer | undefined;

  function updateBuffer(): void {
    if (!buffer || source.readyState !== 'open' || buffer.updating || video.error) return;
    const { buffered } = buffer;
    if (buffered.length > 0) {
      const endS = buffered.end(buffered.length - 1);
      if (endS - video.currentTime > MAX_DELAY_S && !video.seeking) video.currentTime = endS - TARGET_DELAY_S;
      if (video.currentTime - buffered.start(0) > 2 * RETAINED_DURATION_S) {
        buffer.remove(0, video.currentTime - RETAINED_DURATION_S);
        return;
      }
    }
    const data = pendingData.shift();
    if (data) buffer.appendBuffer(data);
  }

  source.addEventListener(
    'sourceopen',
    () => {
      buffer = source.addSourceBuffer(mimeType);
      // Closes the gaps where the phone has skipped frames.
      buffer.mode = 'sequence';
      buffer.onupdateend = updateBuffer;
      updateBuffer();
    },
    { once: true },
  );
  video.src = sourceUrl;

  return {
    appendData: (data) => {
      pendingData.push(data);
      updateBuffer();
      // A browser may pause a hidden tab's video. `close` rejects a pending call.
      if (video.paused && !document.hidden) video.play().catch(() => {});
    },
    close: () => {
      video.removeAttribute('src');
      video.load();
      URL.revokeObjectURL(sourceUrl);
    },
  };
}
