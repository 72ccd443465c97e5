import { adoptStyles } from './layout';

/** Matches the highest snapshot rate. */
const DRAW_INTERVAL_MS = 1000 / 15;
const COPIED_PROPERTIES = [
  'borderRadius',
  'clipPath',
  'objectFit',
  'objectPosition',
  'opacity',
  'transform',
  'transformOrigin',
  'visibility',
  'zIndex',
] as const;

/** Without `playsinline`, an iPhone plays a video full screen, over the app. */
export function keepVideosInline(): void {
  const videos = document.getElementsByTagName('video');
  const nativePlay = HTMLVideoElement.prototype.play;
  HTMLVideoElement.prototype.play = function playInline() {
    this.playsInline = true;
    return nativePlay.call(this);
  };
  new MutationObserver(() => {
    for (const video of videos) video.playsInline ||= true;
  }).observe(document, { subtree: true, childList: true });
}

function drawMirror(video: HTMLVideoElement, canvas: HTMLCanvasElement): void {
  const style = getComputedStyle(video);
  if (video.nextSibling !== canvas) video.after(canvas);
  for (const name of COPIED_PROPERTIES) canvas.style[name] = style[name];
  Object.assign(canvas.style, {
    position: style.position === 'fixed' ? 'fixed' : 'absolute',
    margin: '0',
    left: `${video.offsetLeft}px`,
    top: `${video.offsetTop}px`,
    width: `${video.offsetWidth}px`,
    height: `${video.offsetHeight}px`,
  });
  // Assigning the size clears the canvas, which a video with an alpha channel needs.
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  if (video.offsetWidth > 0) canvas.getContext('2d')?.drawImage(video, 0, 0);
}

/** A WKWebView snapshot leaves `<video>` black but includes a canvas, so each video is drawn on one. */
export function mirrorVideos(): void {
  const videos = document.getElementsByTagName('video');
  const canvases = new Map<HTMLVideoElement, HTMLCanvasElement>();

  function drawMirrors(): void {
    for (const video of videos)
      if (!canvases.has(video)) canvases.set(video, document.createElement('canvas'));
    for (const [video, canvas] of canvases) {
      if (video.isConnected) {
        drawMirror(video, canvas);
      } else {
        // A removed video that still plays keeps later ones black: https://github.com/eerimoq/moblin/issues/420
        video.pause();
        canvas.remove();
        canvases.delete(video);
      }
    }
  }

  adoptStyles('video { filter: opacity(0) !important; }');
  setInterval(drawMirrors, DRAW_INTERVAL_MS);
}
