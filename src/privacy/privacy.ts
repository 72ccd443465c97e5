import { createStore } from 'zustand/vanilla';
import type { CameraCapture } from '../cameras/camera-capture';
import type { AppContext } from '../runtime/app-context';
import { type ReadonlyStore, watchDerived } from '../state/store';
import { getFrameSize } from '../stream/frame-size';
import { getFullFrame } from '../stream/scene';
import type { WebLayer, WebLayers } from '../web-layers/web-layers';
import { PRIVACY_CARD_HTML } from './privacy-card';

export const PRIVACY_CARD_ID = 'privacy-card';

export interface PrivacyState {
  isEnabled: boolean;
  /** Outlasts `isEnabled` while a paused camera still holds a picture that it took behind the card. */
  isCardShown: boolean;
}

/** While the card is shown, the scene holds nothing else and the microphone is muted. */
export interface Privacy extends ReadonlyStore<PrivacyState> {
  setEnabled(isEnabled: boolean): void;
}

export function createPrivacy(
  { settings, session }: AppContext,
  webLayers: WebLayers,
  capture: CameraCapture,
): Privacy {
  const store = createStore<PrivacyState>(() => ({ isEnabled: false, isCardShown: false }));

  function createCardLayer(): WebLayer {
    const size = getFrameSize(settings.getState());
    return {
      page: { id: PRIVACY_CARD_ID, html: PRIVACY_CARD_HTML, ...size },
      frame: getFullFrame(size),
      opacity: 1,
      zIndex: 0,
    };
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled === store.getState().isEnabled) return;
    store.setState({ isEnabled, isCardShown: true });
    if (isEnabled) return;
    const stateAtEnd = store.getState();
    await capture.waitForNewFrames();
    if (store.getState() === stateAtEnd) store.setState({ isCardShown: false });
  }

  // The card is rendered in advance, so it is ready for the frame after the tap.
  watchDerived([settings], createCardLayer, webLayers.setLayer);
  session.events.on('longOutage', () => setEnabled(true));

  return { ...store, setEnabled };
}
