// WKWebView has no public call that mutes a page, so each way to make sound is wrapped.

let isMuted = true;
const playingElements = new Set<HTMLMediaElement>();
const outputGains = new Map<AudioContext, GainNode>();
/** The `muted` value that the page last set, which it still reads back. */
const requestedMuting = new WeakMap<HTMLMediaElement, boolean>();
const nativeMuted = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'muted');
const nativeDestination = Object.getOwnPropertyDescriptor(BaseAudioContext.prototype, 'destination');

function applyMuting(element: HTMLMediaElement): void {
  nativeMuted?.set?.call(element, isMuted || element.muted);
}

function trackElement(element: HTMLMediaElement): void {
  applyMuting(element);
  if (playingElements.has(element)) return;
  playingElements.add(element);
  element.addEventListener('pause', function forgetElement() {
    // The event is queued, and the element may be playing again.
    if (!element.paused) return;
    playingElements.delete(element);
    element.removeEventListener('pause', forgetElement);
  });
}

function wrapMediaElements(): void {
  const { prototype } = HTMLMediaElement;
  const nativePlay = prototype.play;
  const nativeAutoplay = Object.getOwnPropertyDescriptor(prototype, 'autoplay');
  Object.defineProperties(prototype, {
    muted: {
      get(this: HTMLMediaElement) {
        return requestedMuting.get(this) ?? this.defaultMuted;
      },
      set(this: HTMLMediaElement, value: unknown) {
        requestedMuting.set(this, Boolean(value));
        applyMuting(this);
      },
    },
    // An element outside the document sends no event to the window.
    autoplay: {
      set(this: HTMLMediaElement, value: unknown) {
        trackElement(this);
        nativeAutoplay?.set?.call(this, value);
      },
    },
    play: {
      value(this: HTMLMediaElement) {
        trackElement(this);
        return nativePlay.call(this);
      },
    },
  });
  for (const type of ['loadstart', 'play']) {
    window.addEventListener(
      type,
      ({ target }) => target instanceof HTMLMediaElement && trackElement(target),
      true,
    );
  }
}

function wrapAudioContexts(): void {
  Object.defineProperty(AudioContext.prototype, 'destination', {
    configurable: true,
    get(this: AudioContext) {
      const existingGain = outputGains.get(this);
      if (existingGain) return existingGain;
      const destination: AudioDestinationNode = nativeDestination?.get?.call(this);
      const gain = new GainNode(this, { gain: isMuted ? 0 : 1 });
      gain.connect(destination);
      outputGains.set(this, Object.assign(gain, { maxChannelCount: destination.maxChannelCount }));
      this.addEventListener('statechange', () => this.state === 'closed' && outputGains.delete(this));
      return gain;
    },
  });
}

/** Android's WebView has no speech synthesis. */
function wrapSpeech(synthesis: SpeechSynthesis | undefined): void {
  if (!synthesis) return;
  const nativeSpeak = synthesis.speak.bind(synthesis);
  synthesis.speak = (utterance) => nativeSpeak(isMuted ? Object.assign(utterance, { volume: 0 }) : utterance);
}

/** The frame is muted until `setMuted(false)`. */
export function installMuting(): void {
  wrapMediaElements();
  wrapAudioContexts();
  wrapSpeech(window.speechSynthesis);
}

export function setMuted(value: boolean): void {
  if (value && !isMuted) window.speechSynthesis?.cancel();
  isMuted = value;
  playingElements.forEach(applyMuting);
  for (const { gain } of outputGains.values()) gain.value = isMuted ? 0 : 1;
}

export function isFrameMuted(): boolean {
  return isMuted;
}
